import type { Media } from '@everyroll/contract/media';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useFaceStatus, usePersonTags } from '@/hooks/use-faces';
import { useServices } from '@/hooks/use-runtime';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

/** Names the people tagged on an item, on the viewer's black stage. */
export function PersonTags({ item }: { item: Media }) {
  const { t } = useTranslation('faces');
  const styles = useStyles();
  const { userId } = useServices();
  const { isEnabled } = useFaceStatus();
  const { tags, ownTagMutation } = usePersonTags(item);
  if (!tags || (tags.length === 0 && !isEnabled)) return null;

  const isTagged = tags.some((tag) => tag.userId === userId);
  const otherNames = tags.filter((tag) => tag.userId !== userId).map((tag) => tag.displayName);
  const names = isTagged ? [t('tags.you'), ...otherNames] : otherNames;
  return (
    <View style={[styles.row, names.length > 0 && styles.rowWithNames]}>
      {names.length > 0 && (
        <>
          <Icon name="account-outline" size={18} color="onMediaSecondary" />
          <AppText variant="label" color="onMedia" numberOfLines={3} style={styles.names}>
            {names.join(' · ')}
          </AppText>
        </>
      )}
      {(isTagged || isEnabled) && (
        <Button
          isCompact
          variant="glass"
          icon={isTagged ? undefined : 'account-plus-outline'}
          label={t(isTagged ? 'tags.reject' : 'tags.confirm')}
          isLoading={ownTagMutation.isPending}
          onPress={() => ownTagMutation.mutate(!isTagged)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: SIZES.chip,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.banner,
    backgroundColor: colors.glass,
  },
  rowWithNames: { marginLeft: -10, paddingLeft: 10 },
  names: { flexShrink: 1, marginLeft: 6, marginRight: 14, marginVertical: 4 },
}));
