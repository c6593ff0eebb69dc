import { hashtagEndpoints, hashtagsFormSchema } from '@everyroll/contract/hashtags';
import { MAX_HASHTAG_COUNT } from '@everyroll/contract/limits';
import type { Media } from '@everyroll/contract/media';
import { formatHashtags } from '@everyroll/contract/rules/hashtags';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/use-runtime';

interface HashtagSheetProps {
  item: Media;
  isVisible: boolean;
  onDismiss: () => void;
}

export function HashtagSheet({ item, isVisible, onDismiss }: HashtagSheetProps) {
  const { t } = useTranslation(['gallery', 'common']);
  const { api, gallery } = useServices();
  const { control, handleSubmit, resetField } = useForm({
    resolver: zodResolver(hashtagsFormSchema),
    values: { text: formatHashtags(item.hashtags) },
    // Suggestions can arrive while the user is typing.
    resetOptions: { keepDirtyValues: true },
  });
  const saving = useMutation({
    mutationFn: (body: { text: string }) =>
      api.callEndpoint(hashtagEndpoints.setHashtags, { params: { id: item.id }, body }),
    meta: { showsOwnError: true },
    onSuccess({ hashtags }) {
      resetField('text', { defaultValue: formatHashtags(hashtags) });
      gallery.updateItem(item.id, { hashtags });
      onDismiss();
    },
  });
  const saveHashtags = () => void handleSubmit((body) => saving.mutate(body))();

  return (
    <Sheet
      isVisible={isVisible}
      onDismiss={onDismiss}
      title={t('hashtags.edit')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={saving.isPending}
          onPress={saveHashtags}
        />
      }
    >
      <TextField
        control={control}
        name="text"
        label={t('hashtags.label')}
        hint={t('hashtags.hint', { count: MAX_HASHTAG_COUNT })}
        placeholder={t('hashtags.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={saveHashtags}
      />
      <ErrorBanner error={saving.error} />
    </Sheet>
  );
}
