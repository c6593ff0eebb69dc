import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { useColors } from '@/styles/theme';

export function Spinner({ color = 'accent' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <ActivityIndicator accessibilityLabel={t('loading')} color={useColors()[color]} />;
}
