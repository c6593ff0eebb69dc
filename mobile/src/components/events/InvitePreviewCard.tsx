import type { InvitePreview } from '@everyroll/contract/invites';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { MAX_OVERLAY_FONT_SCALE } from '@/styles/typography';

import { CoverCard } from './CoverCard';

interface InvitePreviewCardProps {
  preview: InvitePreview;
  minHeight?: number;
}

export function InvitePreviewCard({ preview, minHeight = 280 }: InvitePreviewCardProps) {
  const { t } = useTranslation('events');
  return (
    <CoverCard event={preview} minHeight={minHeight}>
      <Avatar user={{ displayName: preview.hostName, avatarUrl: null }} size={40} />
      <View style={styles.text}>
        <AppText
          variant="label"
          color="onMedia"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {t('join.hostedBy', { name: preview.hostName })}
        </AppText>
        <AppText
          variant="bodySmall"
          color="onMediaSecondary"
          maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}
        >
          {t('memberCount', { count: preview.memberCount })}
        </AppText>
      </View>
    </CoverCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
