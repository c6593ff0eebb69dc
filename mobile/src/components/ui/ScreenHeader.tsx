import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { READABLE_COLUMN, SIZES } from '@/styles/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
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
      <View style={styles.middle} />
      {children}
    </View>
  );
}

interface FormHeaderProps {
  title: string;
  onSave: () => void;
  isSaveDisabled?: boolean;
  isSaving?: boolean;
}

export function FormHeader({ title, onSave, isSaveDisabled, isSaving }: FormHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, styles.formHeader]}>
      <Button
        isCompact
        variant="mutedText"
        label={t('actions.cancel')}
        onPress={() => navigation.goBack()}
      />
      <AppText role="heading" variant="rowTitle" isCentered numberOfLines={1} style={styles.middle}>
        {title}
      </AppText>
      <Button
        isCompact
        variant="text"
        label={t('actions.save')}
        isDisabled={isSaveDisabled}
        isLoading={isSaving}
        onPress={onSave}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...READABLE_COLUMN,
    paddingHorizontal: SIZES.margin,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  formHeader: { paddingHorizontal: 4 },
  middle: { flex: 1 },
});
