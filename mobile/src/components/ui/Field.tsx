import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translateSentence } from '@/i18n/error-messages';

import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A sentence from a shared schema or from the server. */
  error?: string;
}

/** Puts a label above an input, and its error or hint below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <AppText variant="kicker" color="textCaption">
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText role="alert" variant="bodySmall" color="dangerText">
          {translateSentence(error)}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="bodySmall" color="textCaption">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
