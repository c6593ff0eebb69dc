import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FaceIllustration } from '@/components/faces/FaceIllustration';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { PageTitle } from '@/components/ui/PageTitle';

const TOPICS = [
  { name: 'phone', icon: 'cellphone-lock' },
  { name: 'tags', icon: 'tag-outline' },
  { name: 'control', icon: 'undo-variant' },
] as const;

interface ConsentStepProps {
  onAgree: () => void;
  onDecline: () => void;
}

export function ConsentStep({ onAgree, onDecline }: ConsentStepProps) {
  const { t } = useTranslation('faces');
  return (
    <>
      <FaceIllustration />
      <PageTitle title={t('consent.title')} subtitle={t('consent.subtitle')} />
      <View>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="accent"
            title={t(`consent.${name}Title`)}
            description={t(`consent.${name}Message`)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <Button label={t('consent.agree')} onPress={onAgree} />
        <Button isCompact variant="mutedText" label={t('consent.decline')} onPress={onDecline} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 'auto', gap: 4 } });
