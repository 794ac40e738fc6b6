import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AlertText } from '../atoms/AlertText';
import { AppText } from '../atoms/AppText';
import { Button, type ButtonProps } from '../atoms/Button';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';

type Props = {
  message: string;
  isError?: boolean;
  icon?: LucideIcon;
  action?: ButtonProps;
  dismissAction?: ButtonProps;
};

/** An inline banner, with an optional next step. */
export function Notice({
  message,
  isError,
  icon = isError ? CircleAlert : Info,
  action,
  dismissAction,
}: Props) {
  return (
    <Card fill="surfaceRaised" style={styles.card}>
      <Row style={styles.row}>
        <Icon icon={icon} color={isError ? 'negative' : 'accent'} />
        {isError ? (
          <AlertText message={message} style={styles.message} />
        ) : (
          <AppText accessibilityLiveRegion="polite" variant="secondary" style={styles.message}>
            {message}
          </AppText>
        )}
      </Row>
      {action && <Button variant="secondary" {...action} />}
      {dismissAction && <Button variant="text" {...dismissAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { alignItems: 'flex-start', gap: spacing.sm },
  message: { flex: 1 },
});
