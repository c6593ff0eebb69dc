import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/styles/colors';
import { useColors } from '@/styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
