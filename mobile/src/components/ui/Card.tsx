import { View, type ViewProps } from 'react-native';

import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 24, gap: 12, borderRadius: RADII.card, backgroundColor: colors.block },
}));
