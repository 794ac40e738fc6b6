import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Card } from '../../components/atoms/Card';
import { Prompt, type PromptProps } from '../../components/molecules/Prompt';
import { ScrollContent } from '../../components/organisms/ScrollContent';
import type { MessageKey } from '../../i18n/messageKey';
import { useTranslator } from '../../i18n/useTranslator';
import { radius } from '../../theme/metrics';
import { StackScreen } from '../shared/StackScreen';

/** A step that is one message. It is announced, because a screen reader sees no change of screen. */
export function PromptStep({
  screenTitleKey = 'transfer.title',
  ...props
}: PromptProps & { screenTitleKey?: MessageKey }) {
  const t = useTranslator();
  const { title, message } = props;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);
  return (
    <StackScreen title={t(screenTitleKey)}>
      <ScrollContent>
        <Card style={styles.card}>
          <Prompt {...props} />
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, borderRadius: radius.lg } });
