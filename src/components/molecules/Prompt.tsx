import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { IconBadge } from '../atoms/Badge';

export type PromptProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Stacked buttons or fields. */
  children?: ReactNode;
};

/** A centred icon, title and message: the body of an empty state, an error state or a dialog. */
export function Prompt({ icon, title, message, children }: PromptProps) {
  return (
    <View style={styles.prompt}>
      <View style={styles.icon}>
        <IconBadge icon={icon} isLarge />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.sm, padding: spacing.lg },
  icon: { alignSelf: 'center' },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
