import type { User } from '@everyroll/contract/accounts';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

interface AvatarProps {
  user: Pick<User, 'displayName' | 'avatarUrl'>;
  size?: number;
}

export function Avatar({ user, size = SIZES.touchTarget }: AvatarProps) {
  const styles = useStyles();
  const [initial = ''] = user.displayName;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText
        variant="title"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toLocaleUpperCase()}
      </AppText>
      {user.avatarUrl !== null && (
        <RemoteImage path={user.avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
