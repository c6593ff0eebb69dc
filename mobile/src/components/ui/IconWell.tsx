import { View } from 'react-native';

import { TONES, type Tone } from '@/styles/colors';
import { RADII, SIZES } from '@/styles/metrics';
import { useColors } from '@/styles/theme';

import { Icon, type IconName } from './Icon';

interface IconWellProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconWell({ icon, tone = 'neutral', size = SIZES.touchTarget }: IconWellProps) {
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: (RADII.field * size) / SIZES.touchTarget,
        backgroundColor: useColors()[background],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}
