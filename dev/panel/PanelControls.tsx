import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

export function PanelSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={useStyles().section}>
      <AppText role="heading" aria-level={2} variant="kicker" color="textCaption">
        {title}
      </AppText>
      {children}
    </View>
  );
}

export function ControlRow({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {label !== undefined && (
        <AppText variant="label" numberOfLines={1} style={styles.rowLabel}>
          {label}
        </AppText>
      )}
      {children}
    </View>
  );
}

export function ErrorText({ error }: { error: Error | null }) {
  if (!error) return null;
  return (
    <AppText role="alert" variant="bodySmall" color="dangerText">
      {error.message}
    </AppText>
  );
}

interface ActionButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isPrimary?: boolean;
  /** The button is disabled until a returned promise settles, and shows its error. */
  onPress: () => unknown;
}

export function ActionButton({
  label,
  accessibilityLabel,
  icon,
  isPrimary,
  onPress,
}: ActionButtonProps) {
  const styles = useStyles();
  const action = useMutation({ mutationFn: async () => void (await onPress()) });
  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <>
      <Touchable
        aria-label={accessibilityLabel ?? label}
        disabled={action.isPending}
        onPress={() => action.mutate()}
        style={[styles.button, isPrimary && styles.primaryButton]}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </Touchable>
      <ErrorText error={action.error} />
    </>
  );
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: [value: Value, label: string][];
  value: string | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.segments}>
      {props.options.map(([value, label]) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === props.value}
          onPress={() => props.onChange(value)}
          style={[styles.segment, value === props.value && styles.selectedSegment]}
        >
          <AppText
            variant="label"
            color={value === props.value ? 'onInverse' : 'textSecondary'}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  section: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  rowLabel: { flex: 1 },
  label: { fontSize: 13 },
  button: {
    height: 36,
    maxWidth: '100%',
    paddingHorizontal: 13,
    gap: 6,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.placeholder,
  },
  primaryButton: { backgroundColor: colors.accent },
  segments: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.placeholder,
  },
  segment: {
    flexGrow: 1,
    height: 30,
    paddingHorizontal: 11,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedSegment: { backgroundColor: colors.inverse },
}));
