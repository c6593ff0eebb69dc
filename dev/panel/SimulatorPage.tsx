import { QueryClient, QueryClientProvider, useMutation, useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useFonts } from 'expo-font';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FONT_ASSETS } from '@/styles/font-assets';

import type { SimulatorStatus } from '../simulator-status';
import { Simulator } from './Simulator';

const STATUS_INTERVAL_MS = 5000;

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

function StatusLoader({ controlUrl }: { controlUrl: string }) {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const status = useQuery({
    queryKey: ['status'],
    queryFn: async () => (await axios.get<SimulatorStatus>(`${controlUrl}/status`)).data,
    refetchInterval: STATUS_INTERVAL_MS,
  });
  const clockChange = useMutation({
    scope: { id: 'clock' },
    mutationFn: (clockOffsetMs: number) => axios.put(`${controlUrl}/clock`, { clockOffsetMs }),
    onSettled: () => status.refetch(),
  });

  if (status.isError) {
    return (
      <View style={styles.notice}>
        <EmptyState
          icon="power-plug-off-outline"
          title="The dev server has stopped"
          message="Run npm run dev, then reload this page."
        />
      </View>
    );
  }
  if (!status.data || !areFontsLoaded) return null;
  return <Simulator status={status.data} onClockChange={clockChange.mutate} />;
}

export function SimulatorPage({ controlUrl }: { controlUrl: string }) {
  return (
    <QueryClientProvider client={queryClient}>
      <StatusLoader controlUrl={controlUrl} />
    </QueryClientProvider>
  );
}

const styles = StyleSheet.create({ notice: { flex: 1, justifyContent: 'center' } });
