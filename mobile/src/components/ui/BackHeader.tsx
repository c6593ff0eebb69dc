import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { IconButton } from './IconButton';

/** A back button, with `children` as actions at the right. A PageTitle follows in the content. */
export function BackHeader({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.spacer} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...READABLE_COLUMN,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: 8,
  },

  spacer: { flex: 1 },
});
