import type { Event } from '@everyroll/contract/events';
import { inboxEndpoints } from '@everyroll/contract/inbox';
import { hasRole } from '@everyroll/contract/rules/roles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/inbox/ReportSheet';
import { MenuSheet, type MenuItem } from '@/components/ui/MenuSheet';
import { useBlocks } from '@/hooks/use-blocks';
import { useMessageDeletion } from '@/hooks/use-chat';
import { useClipboard } from '@/hooks/use-clipboard';
import { useServices } from '@/hooks/use-runtime';
import { translateSentence } from '@/i18n/error-messages';
import type { TimelineEntry } from '@/services/chat/chat-timeline';

interface MessageMenuProps {
  event: Event;
  entry: TimelineEntry;
  isVisible: boolean;
  onDismiss: () => void;
}

export function MessageMenu({ event, entry, ...sheetProps }: MessageMenuProps) {
  const { t } = useTranslation(['chat', 'inbox']);
  const { api, chat, userId } = useServices();
  const { copyText } = useClipboard();
  const { blockUser } = useBlocks();
  const deletion = useMessageDeletion(event.id);
  const [isReporting, setIsReporting] = useState(false);
  const closeReport = () => setIsReporting(false);
  const { message, pending } = entry;

  const items: MenuItem[] = [
    {
      icon: 'content-copy',
      title: t('menu.copy'),
      onPress: () => copyText(entry.text, t('menu.copied')),
    },
  ];
  if (pending?.failureMessage) {
    const description = translateSentence(pending.failureMessage);
    items.push(
      {
        icon: 'refresh',
        title: t('menu.retry'),
        description,
        onPress: () => void chat.retryMessage(pending.clientId),
      },
      {
        icon: 'close',
        tone: 'danger',
        title: t('menu.discard'),
        onPress: () => void chat.discardMessage(pending.clientId),
      },
    );
  }
  if (message && message.senderId !== userId) {
    const sender = { id: message.senderId, displayName: message.senderName };
    items.push(
      { icon: 'flag-outline', title: t('menu.report'), onPress: () => setIsReporting(true) },
      {
        icon: 'account-cancel-outline',
        title: t('menu.block', { name: sender.displayName }),
        onPress: () => blockUser(sender),
      },
    );
  }
  if (message && (message.senderId === userId || hasRole(event.membership.role, 'cohost'))) {
    items.push({
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('menu.delete'),
      onPress: () => deletion.mutate(message.id),
    });
  }

  return (
    <>
      <MenuSheet {...sheetProps} title={t('menu.title')} items={items} />
      {message && (
        <ReportSheet
          isVisible={isReporting}
          onDismiss={closeReport}
          title={t('inbox:report.messageTitle')}

          reasons={['inappropriate']}
          sendReport={(body) =>
            api.callEndpoint(inboxEndpoints.reportMessage, {
              params: { id: event.id, messageId: message.id },
              body,
            })
          }
        />
      )}
    </>
  );
}
