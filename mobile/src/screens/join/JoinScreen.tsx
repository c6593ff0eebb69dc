import { inviteFormSchema } from '@everyroll/contract/invites';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InviteLoader } from '@/components/events/InviteLoader';
import { BackHeader } from '@/components/ui/BackHeader';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useDevice } from '@/hooks/use-runtime';
import type { ScreenProps } from '@/navigation/root-stack';

import { InviteDetails } from './InviteDetails';
import { QrScanner } from './QrScanner';

export function JoinScreen({ route, navigation }: ScreenProps<'Join'>) {
  const { t } = useTranslation('events');
  const { camera } = useDevice();
  // The form outlives its field, so a mistyped code is still there after a failed lookup.
  const form = useForm({ resolver: zodResolver(inviteFormSchema), defaultValues: { code: '' } });
  const inviteCode = route.params?.code;
  const setInviteCode = (code?: string) => navigation.setParams({ code });
  const submitForm = form.handleSubmit(({ code }) => setInviteCode(code));

  if (inviteCode) {
    return (
      <Screen header={<BackHeader />}>
        <InviteLoader
          code={inviteCode}
          dismissal={{ label: t('join.tryAnother'), onPress: () => setInviteCode(undefined) }}
        >
          {(preview) => <InviteDetails key={preview.inviteCode} preview={preview} />}
        </InviteLoader>
      </Screen>
    );
  }
  return (
    <Screen header={<BackHeader />}>
      <PageTitle
        title={t('join.title')}
        subtitle={t(camera ? 'join.subtitle' : 'join.subtitleWithoutCamera')}
      />
      {camera && <QrScanner camera={camera} onInviteCode={setInviteCode} />}
      <TextField
        control={form.control}
        name="code"
        label={t('join.codeLabel')}
        placeholder={t('join.codePlaceholder')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <Button variant="inverse" label={t('join.continue')} onPress={() => void submitForm()} />
    </Screen>
  );
}
