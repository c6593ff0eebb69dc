import { isTimeZone } from '@everyroll/contract/events';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { getTimeZoneCity, searchTimeZones } from '@/services/events/time-zones';
import { showToast } from '@/stores/toast-store';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

interface TimeZoneFieldProps {
  /** An IANA name. */
  value: string;
  onChange: (timeZone: string) => void;
}

function TimeZoneSearch({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchBox label={t('timeZone.search')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchTimeZones(query)}
        keyExtractor={(option) => option.name}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        ListEmptyComponent={<AppText color="textSecondary">{t('timeZone.noResults')}</AppText>}
        renderItem={({ item: option }) => (
          <ListRow
            title={option.city}
            description={option.description}
            trailing={option.name === value ? <Icon name="check" color="accentText" /> : null}
            onPress={() => onChange(option.name)}
          />
        )}
      />
    </>
  );
}

export function TimeZoneField({ value, onChange }: TimeZoneFieldProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const city = getTimeZoneCity(value);

  function selectTimeZone(timeZone: string) {
    // The bundled list can be newer than an old phone's own zone database.
    if (!isTimeZone(timeZone)) return showToast(t('timeZone.unsupported'));
    Keyboard.dismiss();
    setIsSheetVisible(false);
    onChange(timeZone);
  }

  return (
    <Field label={t('timeZone.label')}>
      <Touchable
        aria-label={t('timeZone.button', { name: city })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.box}
      >
        <Icon name="earth" color="textCaption" />
        <AppText style={styles.city}>{city}</AppText>
        <Icon name="chevron-down" color="textCaption" />
      </Touchable>
      <Sheet
        isScrollable={false}
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={t('timeZone.label')}
      >
        <TimeZoneSearch value={value} onChange={selectTimeZone} />
      </Sheet>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: SIZES.button,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADII.field,
    backgroundColor: colors.block,
  },
  city: { flex: 1 },
  list: { height: 6 * SIZES.row },
}));
