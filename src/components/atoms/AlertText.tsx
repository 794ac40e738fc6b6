import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/** Text that a screen reader speaks when it appears. A live region would work only on Android. */
export function AlertText({ message, ...textProps }: Omit<AppTextProps, 'children'> & { message: string }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <AppText role="alert" variant="secondary" color="negative" {...textProps}>
      {message}
    </AppText>
  );
}
