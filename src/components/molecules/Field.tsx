import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AlertText } from '../atoms/AlertText';
import { AppText } from '../atoms/AppText';

export type FieldProps = { label: string; hint?: string; error?: string };

/** Puts a label above a form control, and its error and hint below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? <AlertText message={error} /> : null}
      {hint ? (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xxs } });
