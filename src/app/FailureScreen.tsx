import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../components/atoms/Button';
import { Prompt } from '../components/molecules/Prompt';
import { ScreenFrame } from '../components/organisms/ScreenFrame';

type Props = { title: string; message: string; onRetry(): void };

export function FailureScreen({ title, message, onRetry }: Props) {
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={styles.content}>
        <Prompt icon={CircleAlert} title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </Prompt>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
