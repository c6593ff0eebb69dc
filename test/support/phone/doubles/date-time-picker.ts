// A double of @react-native-community/datetimepicker: a view on iOS and a dialog on Android.
import { TZDate } from '@date-fns/tz';

import { createNativeState } from './native-state';

interface PickerProps {
  value: Date;
  mode: 'date' | 'time' | 'datetime';
  timeZoneName?: string;
  onValueChange: (event: object, date: Date) => void;
}

export const DateTimePickerAndroid = createNativeState(() => ({
  dialogProps: null as PickerProps | null,
  open(props: PickerProps) {
    this.dialogProps = props;
  },
}));

/** The iOS view keeps the seconds of `value`, and TimePickerModule.java clears them. */
export function selectNativeTime(props: PickerProps, hour: number, minute: number) {
  if (props.mode === 'date') throw new Error('A picker in date mode has no time');
  const date = new TZDate(props.value, props.timeZoneName);
  date.setHours(hour, minute);
  if (props.mode === 'time') date.setSeconds(0, 0);
  props.onValueChange({ nativeEvent: { timestamp: date.getTime() } }, new Date(date.getTime()));
}

export default 'DateTimePicker';
