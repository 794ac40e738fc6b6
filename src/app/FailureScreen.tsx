import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../components/atoms/Button';
import { Prompt } from '../components/molecules/Prompt';
import { ScreenFrame } from '../components/organisms/ScreenFrame';
import { useTranslator } from '../i18n/useTranslator';

type Props = { reason: 'renderFailed' | 'readFailed' | 'newerSchema'; onRetry(): void };

export function FailureScreen({ reason, onRetry }: Props) {
  const t = useTranslator();
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <Prompt
          icon={CircleAlert}
          title={t(`app.failures.${reason}.title`)}
          message={t(`app.failures.${reason}.message`)}
        >
          <Button label={t('common.tryAgain')} onPress={onRetry} />
        </Prompt>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
