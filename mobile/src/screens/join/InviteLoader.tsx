import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useInvitePreview } from '@/hooks/use-events';
import { getErrorMessage } from '@/i18n/error-messages';
import { hasErrorStatus } from '@/services/api/api-error';
import { RADII } from '@/styles/metrics';

import { InviteDetails } from './InviteDetails';

export function InviteLoader({ code, onReset }: { code: string; onReset: () => void }) {
  const { t } = useTranslation('events');
  const query = useInvitePreview(code);
  if (hasErrorStatus(query.error, 404)) {
    return (
      <EmptyState
        tone="warning"
        icon="link-variant-off"
        title={t('join.invalidTitle')}
        message={getErrorMessage(query.error)}
      >
        <Button variant="inverse" label={t('join.tryAnother')} onPress={onReset} />
      </EmptyState>
    );
  }
  return (
    <QueryView query={query} skeleton={<Skeleton blockCount={1} blockStyle={styles.skeleton} />}>
      {(preview) => <InviteDetails key={preview.inviteCode} preview={preview} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({ skeleton: { height: 420, borderRadius: RADII.hero } });
