import { folderEndpoints, folderFieldsSchema, type Folder } from '@everyroll/contract/folders';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/use-runtime';
import { createFoldersQuery } from '@/services/gallery/gallery-queries';

interface FolderNameSheetProps {
  eventId: string;
  /** The folder to rename. Without it, the sheet creates one. */
  folder?: Folder;
  isVisible: boolean;
  onDismiss: () => void;
  onSaved?: (folder: Folder) => void;
}

export function FolderNameSheet({ eventId, folder, onSaved, ...sheetProps }: FolderNameSheetProps) {
  const { t } = useTranslation(['gallery', 'common']);
  const { api, queryClient } = useServices();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(folderFieldsSchema),
    values: { name: folder?.name ?? '' },
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body: { name: string }) =>
      folder
        ? api.callEndpoint(folderEndpoints.renameFolder, {
            params: { id: eventId, folderId: folder.id },
            body,
          })
        : api.callEndpoint(folderEndpoints.createFolder, { params: { id: eventId }, body }),
    meta: { showsOwnError: true },
    onSuccess(savedFolder) {
      void queryClient.invalidateQueries({ queryKey: createFoldersQuery(api, eventId).queryKey });
      if (!folder) reset();
      sheetProps.onDismiss();
      onSaved?.(savedFolder);
    },
  });
  const submitForm = () => void handleSubmit((body) => !isPending && mutate(body))();

  return (
    <Sheet
      {...sheetProps}
      title={t(folder ? 'folders.rename' : 'folders.create')}
      footer={
        <Button
          label={t(folder ? 'common:actions.save' : 'folders.createAction')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('folders.name')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
    </Sheet>
  );
}
