import type { IdentityProvider } from '@everyroll/contract/platform-sign-in';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { useRuntime } from '@/hooks/use-runtime';
import { useSignIn } from '@/hooks/use-sign-in';
import { useRootNavigation } from '@/navigation/root-stack';
import { listUsableProviders, logInWithProvider } from '@/services/session/platform-login';

/** Every way into a full account. */
export function AccountButtons() {
  const { t } = useTranslation('accounts');
  const { device, publicApi } = useRuntime();
  const navigation = useRootNavigation();
  const { data: providers = [] } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: () => listUsableProviders(device, publicApi),
    retry: true,
  });
  const signIn = useSignIn((api, provider: IdentityProvider) =>
    logInWithProvider(device, api, provider),
  );
  const hasAppleButton = providers.includes('apple');
  return (
    <View style={styles.buttons}>
      <ErrorBanner error={signIn.error} />
      {providers.map((provider) => (
        <Button
          key={provider}
          // Apple's guidelines allow only a black or white button, so it is the main one.
          variant={provider === 'apple' ? 'inverse' : 'secondary'}
          icon={provider}
          label={t(`welcome.${provider}`)}
          isLoading={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <Button
        variant={hasAppleButton ? 'secondary' : 'inverse'}
        label={t('welcome.createAccount')}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        variant={hasAppleButton ? 'text' : 'secondary'}
        label={t('welcome.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 12 } });
