import { galleryEndpoints, type GalleryItem } from '@everyroll/contract/gallery';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-runtime';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

export function HeartButton({ item }: { item: GalleryItem }) {
  const { t } = useTranslation('gallery');
  const styles = useStyles();
  const { api, device, gallery } = useServices();
  const { formatNumber } = useFormatters();
  const { mutate, isPending, variables } = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `heart:${item.id}` },
    mutationFn: (shouldHeart: boolean) =>
      api.callEndpoint(shouldHeart ? galleryEndpoints.addHeart : galleryEndpoints.removeHeart, {
        params: { id: item.id },
      }),
    onSuccess: (savedItem) => gallery.updateItem(savedItem.id, savedItem),
  });
  const isHearted = isPending ? variables : item.isHearted;
  const count = item.heartCount + Number(isHearted) - Number(item.isHearted);

  function toggleHeart() {
    device.haptics?.playFeedback('impact');
    mutate(!isHearted);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('viewer.heart', { count })}
      aria-checked={isHearted}
      onPress={toggleHeart}
      style={[styles.button, isHearted && styles.hearted]}
    >
      <Icon name={isHearted ? 'heart' : 'heart-outline'} color={isHearted ? 'danger' : 'onMedia'} />
      {count > 0 && (
        <AppText
          variant="label"
          color={isHearted ? 'stage' : 'onMedia'}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {formatNumber(count)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    height: SIZES.touchTarget,
    paddingHorizontal: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.glassLight,
  },
  hearted: { backgroundColor: colors.onMedia },
}));
