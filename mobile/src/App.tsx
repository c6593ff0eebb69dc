import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Toast } from '@/components/ui/Toast';
import { RuntimeContext, useRuntime } from '@/hooks/use-runtime';
import { i18n } from '@/i18n/i18n';
import { SessionRoot, type NavigationProps } from '@/navigation/SessionRoot';
import type { Runtime } from '@/services/runtime';
import { FONT_ASSETS } from '@/styles/font-assets';
import { usePaperTheme } from '@/styles/library-themes';

function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

function SessionLoader(props: NavigationProps) {
  const runtime = useRuntime();
  const session = useStore(runtime.sessionStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    void i18n.changeLanguage(runtime.device.locale.languageTag);
    runtime.restoreSession().catch(showBoundary);
  }, [runtime, showBoundary]);

  if (session.status === 'restoring' || (!areFontsLoaded && !fontError)) return null;
  return (
    <SessionRoot {...props} services={session.status === 'signed-in' ? session.services : null} />
  );
}

export function App({ runtime, ...navigationProps }: NavigationProps & { runtime: Runtime }) {
  return (
    <GestureHandlerRootView>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={usePaperTheme()}>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={CrashScreen} onError={navigationProps.onReady}>
              <SessionLoader {...navigationProps} />
            </ErrorBoundary>
            <ConfirmationSheet />
            <Toast />
          </PaperProvider>
        </I18nextProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
