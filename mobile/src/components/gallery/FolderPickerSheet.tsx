import type { Folder } from '@everyroll/contract/folders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

import { FolderList } from './FolderList';
import { FolderNameSheet } from './FolderNameSheet';

interface FolderPickerSheetProps {
  eventId: string;
  isVisible: boolean;
  onDismiss: () => void;
  onSelect: (folder: Folder) => void;
}

/** Chooses, or creates, the folder to add items to. */
export function FolderPickerSheet({
  eventId,
  isVisible,
  onDismiss,
  onSelect,
}: FolderPickerSheetProps) {
  const { t } = useTranslation('gallery');
  const [isCreating, setIsCreating] = useState(false);

  function selectFolder(folder: Folder) {
    onDismiss();
    onSelect(folder);
  }

  return (
    <>
      <Sheet
        isVisible={isVisible && !isCreating}
        onDismiss={onDismiss}
        title={t('actions.addToFolder')}
        footer={
          <Button
            variant="secondary"
            icon="plus"
            label={t('folders.create')}
            onPress={() => setIsCreating(true)}
          />
        }
      >
        <FolderList isEditableOnly eventId={eventId} onSelect={selectFolder} />
      </Sheet>
      <FolderNameSheet
        eventId={eventId}
        isVisible={isCreating}
        onDismiss={() => setIsCreating(false)}
        onSaved={selectFolder}
      />
    </>
  );
}
