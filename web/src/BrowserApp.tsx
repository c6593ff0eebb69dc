import { useFonts } from 'expo-font';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { App } from '@/App';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { i18n } from '@/i18n/i18n';
import { FONT_ASSETS } from '@/styles/font-assets';

import type { TabLock } from './tab-lock';

function OtherTabNotice({ onTakeOver }: { onTakeOver: () => void }) {
  const { t } = useTranslation('common', { i18n });
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <View role="main" style={styles.notice}>
      <EmptyState icon="tab" title={t('otherTab.title')} message={t('otherTab.message')}>
        <Button label={t('otherTab.action')} onPress={onTakeOver} />
      </EmptyState>
    </View>
  );
}

export function BrowserApp({
  tabLock,
  ...appProps
}: ComponentProps<typeof App> & { tabLock: TabLock }) {
  const status = useStore(tabLock.statusStore);
  if (status === 'requesting') return null;
  return status === 'active' ? (
    <App {...appProps} />
  ) : (
    <OtherTabNotice onTakeOver={tabLock.takeOver} />
  );
}

const styles = StyleSheet.create({ notice: { flex: 1, justifyContent: 'center' } });
