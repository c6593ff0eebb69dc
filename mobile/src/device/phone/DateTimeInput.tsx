import { MINUTE_MS } from '@everyroll/contract/limits';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { DateTimeInputProps } from '@/device/date-time-input';
import { useFormatters } from '@/hooks/use-formatters';
import { useDevice } from '@/hooks/use-runtime';
import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook, useColors } from '@/styles/theme';

function getPickerProps({ value, timeZone, onChange }: DateTimeInputProps) {
  return {
    value: new Date(value),
    timeZoneName: timeZone,
    // The iOS picker keeps the seconds of its initial value.
    onValueChange: (_event: unknown, date: Date) =>
      onChange(Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS),
  };
}

function IosDateTimeInput(props: DateTimeInputProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <DateTimePicker
        {...getPickerProps(props)}
        accessibilityLabel={props.label}
        mode="datetime"
        display="compact"
        accentColor={colors.accentText}
      />
    </View>
  );
}

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimeInput(props: DateTimeInputProps) {
  const { label, value, timeZone } = props;
  const { t } = useTranslation('device');
  const styles = useStyles();
  const is24Hour = useDevice().locale.uses24HourClock ?? undefined;
  const { formatDate, formatTime } = useFormatters(timeZone);
  const texts = { date: formatDate(value), time: formatTime(value) };

  return (
    <View style={styles.row}>
      {(['date', 'time'] as const).map((mode) => (
        <Touchable
          key={mode}
          aria-label={t(`dateTimeButton.${mode}`, { label, value: texts[mode] })}
          style={[styles.field, mode === 'date' && styles.dateField]}
          onPress={() => DateTimePickerAndroid.open({ ...getPickerProps(props), mode, is24Hour })}
        >
          <AppText>{texts[mode]}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

export function DateTimeInput(props: DateTimeInputProps) {
  return Platform.OS === 'ios' ? (
    <IosDateTimeInput {...props} />
  ) : (
    <AndroidDateTimeInput {...props} />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.button,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    backgroundColor: colors.block,
  },
  dateField: { flexGrow: 1 },
}));
