import { reportFormSchema, type ReportForm } from '@everyroll/contract/inbox';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/stores/toast-store';

interface ReportSheetProps {
  title: string;
  isVisible: boolean;
  /** The first is preselected; with only one, no choice is shown. */
  reasons: ReportForm['reason'][];
  sendReport: (form: ReportForm) => Promise<void>;
  onDismiss: () => void;
}

function ReportFields({ reasons, sendReport, onDismiss }: ReportSheetProps) {
  const { t } = useTranslation('inbox', { keyPrefix: 'report' });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { reason: reasons[0], note: '' },
  });
  const { value: selectedReason, onChange: selectReason } = useController({
    control,
    name: 'reason',
  }).field;
  const report = useMutation({
    mutationFn: sendReport,
    meta: { showsOwnError: true },
    onSuccess() {
      showToast(t('sent'));
      onDismiss();
    },
  });
  return (
    <>
      {reasons.length > 1 && (
        <View style={styles.reasons}>
          {reasons.map((reason) => (
            <Chip
              key={reason}
              label={t(reason)}
              isSelected={reason === selectedReason}
              onPress={() => selectReason(reason)}
            />
          ))}
        </View>
      )}
      <TextField multiline control={control} name="note" label={t('note')} />
      <SubmitButton
        label={t('submit')}
        mutation={report}
        onSubmit={handleSubmit((form) => report.mutate(form))}
      />
    </>
  );
}

/** The fields mount with the sheet, so each report starts empty. */
export function ReportSheet(props: ReportSheetProps) {
  const { t } = useTranslation('inbox');
  const { title, isVisible, onDismiss } = props;
  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={title}
      message={t('report.explanation')}
    >
      <ReportFields {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
