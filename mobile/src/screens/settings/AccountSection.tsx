import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { useAccount } from '@/hooks/use-account';
import { useRuntime } from '@/hooks/use-runtime';
import { useRootNavigation } from '@/navigation/root-stack';
import { confirmAction } from '@/stores/confirmation-store';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const runtime = useRuntime();
  const { email } = useAccount();
  const navigation = useRootNavigation();
  const signOut = useMutation({ mutationFn: runtime.signOut });
  const deletion = useMutation({ mutationFn: runtime.deleteAccount });

  async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: t('signOut.title'),
      message: t(email === null ? 'signOut.nameOnlyMessage' : 'signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: email === null,
    });
    if (isConfirmed) signOut.mutate();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Section title={t('account.title')}>
      {email !== null && (
        <ListRow
          icon="email-outline"
          title={t('email.row')}
          description={email}
          onPress={() => navigation.navigate('ConfirmEmail')}
        />
      )}
      <ListRow
        icon="logout"
        title={t('signOut.action')}
        trailing={null}
        onPress={() => void confirmSignOut()}
      />
      <ListRow
        tone="danger"
        icon="trash-can-outline"
        title={t('deletion.action')}
        trailing={deletion.isPending ? <Spinner /> : null}
        isDisabled={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </Section>
  );
}
