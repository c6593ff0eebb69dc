import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFaceStatus } from '@/hooks/use-faces';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useServices } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { showErrorToast } from '@/stores/toast-store';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

/** A few new photos are checked within seconds; a banner for them would only move the grid. */
const MIN_ANNOUNCED_PENDING_COUNT = 4;

interface PhotosOfYouBannerProps {
  eventId: string;
  /** Whether the grid below shows any. */
  hasPhotos: boolean;
  onShowPhotos: () => void;
}

/** Above the gallery: an invitation to enrol, or the progress of matching. */
export function PhotosOfYouBanner({ eventId, hasPhotos, onShowPhotos }: PhotosOfYouBannerProps) {
  const { t } = useTranslation('faces');
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { faces } = useServices();
  const { canEnroll, enrolledAt, isInvitationDismissed } = useFaceStatus();
  const progress = useStore(faces.progressStore, ({ albums }) =>
    albums.find((album) => album.eventId === eventId),
  );
  const icon = !useIsTextLarge() && <Icon name="face-recognition" color="accentText" />;

  if (progress && progress.pendingCount >= MIN_ANNOUNCED_PENDING_COUNT) {
    return (
      <View style={styles.banner}>
        <View style={styles.content}>
          {icon}
          <View style={styles.text}>
            <AppText variant="label">{t(`progress.${progress.status}`)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t('progress.remaining', { count: progress.pendingCount })}
            </AppText>
          </View>
        </View>
        <Button
          isCompact
          variant="text"
          label={t('progress.show')}
          accessibilityLabel={t('progress.showLabel')}
          onPress={onShowPhotos}
        />
      </View>
    );
  }

  if (!canEnroll || enrolledAt !== null || isInvitationDismissed || !hasPhotos) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Touchable onPress={() => navigation.navigate('FaceEnrollment')} style={styles.content}>
        {icon}
        <AppText variant="label" color="accentText" style={styles.text}>
          {t('invitation.title')}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('invitation.dismiss')}
        onPress={() => void faces.dismissInvitation().catch(showErrorToast)}
        style={styles.dismissButton}
      >
        <Icon name="close" size={18} color="textCaption" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    marginHorizontal: SIZES.margin,
    marginBottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.banner,
    backgroundColor: colors.block,
  },
  content: {
    flex: 1,
    minHeight: 48,
    paddingLeft: 16,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
  dismissButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
