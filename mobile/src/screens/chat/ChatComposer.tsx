import { messageTextSchema } from '@everyroll/contract/chat';
import { countCharacters } from '@everyroll/contract/fields';
import { MAX_MESSAGE_LENGTH } from '@everyroll/contract/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { TextBox } from '@/components/ui/TextBox';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useServices } from '@/hooks/use-runtime';
import { showErrorToast } from '@/stores/toast-store';
import { READABLE_COLUMN } from '@/styles/metrics';

/** A draft of this length still fits on one line of the narrowest phone. */
const SINGLE_LINE_LENGTH = 24;

export function ChatComposer({ eventId, onSend }: { eventId: string; onSend: () => void }) {
  const { t } = useTranslation('chat');
  const { chat, device } = useServices();
  const insets = useSafeAreaInsets();
  const isOffline = useIsOffline();
  const [draft, setDraft] = useState(chat.drafts.get(eventId) ?? '');
  const { data: text } = messageTextSchema.safeParse(draft);
  const isSingleLine = draft.length <= SINGLE_LINE_LENGTH && !draft.includes('\n');
  const excessCount = countCharacters(draft.trim()) - MAX_MESSAGE_LENGTH;

  function updateDraft(nextDraft: string) {
    chat.drafts.set(eventId, nextDraft);
    setDraft(nextDraft);
  }

  function sendDraft() {
    if (!text) return;
    chat.sendMessage(eventId, text).catch(showErrorToast);
    device.haptics?.playFeedback('selection');
    updateDraft('');
    onSend();
  }

  /** Only a browser's key events have `shiftKey`; on a phone, Enter starts a new line. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { nativeEvent } = event;
    const isComposing = 'isComposing' in nativeEvent && nativeEvent.isComposing;
    if (
      nativeEvent.key !== 'Enter' ||
      isComposing ||
      !('shiftKey' in nativeEvent) ||
      nativeEvent.shiftKey
    )
      return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + 8 }]}>
      {isOffline && (
        <AppText variant="caption" color="warningText" isCentered>
          {t('offline')}
        </AppText>
      )}
      {excessCount > 0 && (
        <AppText role="alert" variant="caption" color="dangerText" isCentered>
          {t('tooLong', { count: excessCount })}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={styles.input}>
          <TextBox
            isCompact
            multiline
            label={t('inputLabel')}
            placeholder={t('inputLabel')}
            value={draft}
            onChangeText={updateDraft}
            onKeyPress={sendOnEnter}
            numberOfLines={isSingleLine ? 1 : 4}
          />
        </View>
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('send')}
          isDisabled={!text}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { ...READABLE_COLUMN, paddingHorizontal: 12, paddingTop: 8, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: { flex: 1 },
});
