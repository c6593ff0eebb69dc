import { Switch } from 'react-native-paper';

import { useDevice } from '@/hooks/use-runtime';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { haptics } = useDevice();

  function handleChange(nextValue: boolean) {
    haptics?.playFeedback('selection');
    onChange(nextValue);
  }

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          disabled={isDisabled}
          onValueChange={handleChange}
          hitSlop={12}
        />
      }
    />
  );
}
