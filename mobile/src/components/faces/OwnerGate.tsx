import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDevice } from '@/hooks/use-runtime';

/** Renders `children` once the phone's owner has unlocked it, or at once if it has no lock. */
export function OwnerGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('faces');
  const { biometrics } = useDevice();
  const {
    data: result,
    isPending,
    mutate: authenticateOwner,
  } = useMutation({ mutationFn: async () => biometrics?.authenticateOwner(t('lock.prompt')) });
  useEffect(() => authenticateOwner(), [authenticateOwner]);

  if (!biometrics || result === 'success' || result === 'unavailable') return children;
  return (
    <EmptyState icon="lock-outline" title={t('lock.title')} message={t('lock.message')}>
      <Button label={t('lock.unlock')} isLoading={isPending} onPress={() => authenticateOwner()} />
    </EmptyState>
  );
}
