import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useClipboard } from '@/hooks/use-clipboard';
import { useDevice } from '@/hooks/use-runtime';
import { showErrorToast } from '@/stores/toast-store';
import { SIZES } from '@/styles/metrics';

type LinkKind = 'publicAlbum' | 'wall' | 'card';

function LinkButtons({ kind, url }: { kind: LinkKind; url: string }) {
  const { t } = useTranslation(['sharing', 'common']);
  const { links, sharing } = useDevice();
  const { shareText } = sharing;
  const { copyLink } = useClipboard();
  const name = t(`${kind}.linkName`);

  return (
    <View style={styles.buttons}>
      <Button
        isCompact
        label={t('link.open')}
        accessibilityLabel={t('link.openLabel', { name })}
        onPress={() => void links.openUrl(url).catch(showErrorToast)}
        style={styles.button}
      />
      <Button
        isCompact
        variant="canvas"
        label={t('common:actions.copyLink')}
        accessibilityLabel={t('link.copyLabel', { name })}
        onPress={() => copyLink(url)}
        style={styles.button}
      />
      {shareText && (
        <Button
          isCompact
          variant="canvas"
          label={t('common:actions.share')}
          accessibilityLabel={t('link.shareLabel', { name })}
          onPress={() => void shareText(url).catch(showErrorToast)}
          style={styles.button}
        />
      )}
    </View>
  );
}

interface LinkCardProps {
  kind: LinkKind;
  /** Null while the link is switched off. */
  url: string | null;
  header: ReactNode;
  /** Options of the link. */
  children?: ReactNode;
}

export function LinkCard({ kind, url, header, children }: LinkCardProps) {
  const { t } = useTranslation('sharing');
  return (
    <Card style={styles.card}>
      {header}
      <AppText variant="bodySmall" color="textSecondary">
        {t(`${kind}.description`)}
      </AppText>
      {children}
      {url !== null && <LinkButtons kind={kind} url={url} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingHorizontal: SIZES.margin, gap: 0 },
  buttons: { marginTop: 16, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
