import { useNavigation } from '@react-navigation/native';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

interface FormHeaderProps {
  title: string;
  /** Save is disabled while any field shows an error. */
  fieldErrors: FieldErrors;
  mutation: { isPending: boolean; error: Error | null };
  onSave: () => void;
}

/** Cancel, title and Save, with the error of a failed save below them at any scroll position. */
export function FormHeader({ title, fieldErrors, mutation, onSave }: FormHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const heading = (
    <AppText role="heading" variant="rowTitle" isCentered={!isTextLarge} numberOfLines={2}>
      {title}
    </AppText>
  );
  return (
    <View style={READABLE_COLUMN}>
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="mutedText"
          label={t('actions.cancel')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.middle}>{!isTextLarge && heading}</View>
        <Button
          isCompact
          variant="text"
          label={t('actions.save')}
          isDisabled={Object.keys(fieldErrors).length > 0}
          isLoading={mutation.isPending}
          onPress={onSave}
        />
      </View>
      {isTextLarge && <View style={styles.row}>{heading}</View>}
      {mutation.error && (
        <View style={styles.row}>
          <ErrorBanner error={mutation.error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: 4, paddingVertical: 8, flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1 },
  row: { paddingHorizontal: SIZES.margin, paddingBottom: 8 },
});
