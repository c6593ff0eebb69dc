import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FormHeader } from '@/components/ui/ScreenHeader';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

interface SaveHeaderProps {
  title: string;
  /** Save is disabled while any field shows an error. */
  fieldErrors: FieldErrors;
  mutation: { isPending: boolean; error: Error | null };
  onSave: () => void;
}

/** A form's header, with the error of a failed save fixed below it at any scroll position. */
export function SaveHeader({ title, fieldErrors, mutation, onSave }: SaveHeaderProps) {
  return (
    <>
      <FormHeader
        title={title}
        isSaveDisabled={Object.keys(fieldErrors).length > 0}
        isSaving={mutation.isPending}
        onSave={onSave}
      />
      {mutation.error && (
        <View style={styles.error}>
          <ErrorBanner error={mutation.error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  error: { ...READABLE_COLUMN, paddingHorizontal: SIZES.margin, paddingBottom: 8 },
});
