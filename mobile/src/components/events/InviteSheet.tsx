import type { Event } from '@everyroll/contract/events';
import { formatInviteCode } from '@everyroll/contract/rules/invite-code';
import { hasRole } from '@everyroll/contract/rules/roles';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useClipboard } from '@/hooks/use-clipboard';
import { useInviteRenewal } from '@/hooks/use-event-mutations';
import { useDevice } from '@/hooks/use-runtime';
import { showErrorToast } from '@/stores/toast-store';
import { lightColors } from '@/styles/colors';
import { RADII, SOFT_SHADOW } from '@/styles/metrics';

interface InviteSheetProps {
  event: Event;
  isVisible: boolean;
  onDismiss: () => void;
}

export function InviteSheet({ event, ...sheetProps }: InviteSheetProps) {
  const { t } = useTranslation(['events', 'common']);
  const { shareText } = useDevice().sharing;
  const { copyLink } = useClipboard();
  const { height } = useWindowDimensions();
  const offerRenewal = useInviteRenewal(event.id);
  const shareMessage = t('invite.shareMessage', { title: event.title, url: event.inviteUrl });

  return (
    <Sheet {...sheetProps} title={t('invite.title')} message={t('invite.message')}>
      <View accessible role="img" aria-label={t('invite.qrCode')} style={styles.qrCode}>
        <QRCode
          value={event.inviteUrl}
          size={clamp(Math.round(height * 0.23), 132, 240)}
          color={lightColors.text}
          backgroundColor={lightColors.canvas}
        />
      </View>
      <View>
        <AppText selectable variant="title" isCentered style={styles.code}>
          {formatInviteCode(event.inviteCode)}
        </AppText>
        <AppText selectable variant="bodySmall" color="textSecondary" isCentered>
          {event.inviteUrl}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          variant={shareText ? 'secondary' : 'primary'}
          label={t('common:actions.copyLink')}
          onPress={() => copyLink(event.inviteUrl)}
          style={styles.button}
        />
        {shareText && (
          <Button
            icon="share-variant-outline"
            label={t('common:actions.share')}
            onPress={() => void shareText(shareMessage).catch(showErrorToast)}
            style={styles.button}
          />
        )}
      </View>
      {hasRole(event.membership.role, 'cohost') && (
        <Button
          isCompact
          variant="mutedText"
          icon="autorenew"
          label={t('invite.renew')}
          onPress={() =>
            void offerRenewal({ title: t('invite.renewTitle'), message: t('invite.renewMessage') })
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules and a light quiet zone, so the code ignores the dark theme.
  qrCode: {
    alignSelf: 'center',
    marginVertical: 8,
    padding: 24,
    borderRadius: RADII.card,
    backgroundColor: lightColors.canvas,
    boxShadow: SOFT_SHADOW,
  },
  code: { letterSpacing: 3 },
  buttons: { marginTop: 4, flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1 },
});
