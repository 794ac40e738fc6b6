import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { IconButton } from '../../components/atoms/IconButton';
import { Row } from '../../components/atoms/Row';
import { ScreenFrame } from '../../components/organisms/ScreenFrame';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { LARGE_FONT_SCALE, spacing } from '../../theme/metrics';

type Props = {
  title: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays visible under the body and above the keyboard. */
  footer?: ReactNode;
  /** Usually a ScrollContent or a ListContent. */
  children: ReactNode;
};

export function StackScreen({ title, actions, footer, children }: Props) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame>
      <Row style={styles.bar}>
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={navigation.goBack} />
        {/* The header does not scroll, so a larger title would leave little room for the body. */}
        <AppText
          role="heading"
          variant="heading"
          color="brand"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </Row>
      <View style={styles.body}>{children}</View>
      {footer ? <View style={[styles.bar, styles.footer]}>{footer}</View> : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  title: { flex: 1, marginLeft: spacing.xxs },
  body: { flex: 1 },
  footer: { gap: spacing.xs },
});
