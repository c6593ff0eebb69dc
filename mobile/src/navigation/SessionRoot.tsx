import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { SheetHost } from '@/components/ui/SheetHost';
import { AccountServicesContext } from '@/hooks/use-runtime';
import type { AccountServices } from '@/services/session/account-services';
import { getNavigationTheme } from '@/styles/library-themes';
import { useColors } from '@/styles/theme';

import type { RootRoutes } from './root-stack';
import { RootNavigator } from './RootNavigator';
import { useInviteLinkListener } from './use-invite-links';

const signedOutQueryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export interface NavigationProps {
  /** Maps screens to URLs in the browser app. */
  linking?: LinkingOptions<RootRoutes>;
  /** Called when the first screen is mounted, so that the entry can hide its splash screen. */
  onReady?: () => void;
}

export function SessionRoot({
  services,
  linking,
  onReady,
}: NavigationProps & { services: AccountServices | null }) {
  const { t } = useTranslation();
  const theme = getNavigationTheme(useColors());
  useInviteLinkListener();
  return (
    // The key discards all component state when the account changes.
    <AccountServicesContext key={services?.token} value={services}>
      <QueryClientProvider client={services?.queryClient ?? signedOutQueryClient}>
        <NavigationContainer
          theme={theme}
          linking={linking}
          onReady={onReady}
          documentTitle={{ formatter: () => t('appName') }}
        >
          <SheetHost>
            <RootNavigator isSignedIn={services !== null} />
          </SheetHost>
        </NavigationContainer>
      </QueryClientProvider>
    </AccountServicesContext>
  );
}
