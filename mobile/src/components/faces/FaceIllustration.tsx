import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '@/styles/theme';

const SHOULDERS_PATH = 'M-27 44a27 27 0 0 1 54 0z';
const VIEWFINDER_PATH =
  'M-33-27v-8a8 8 0 0 1 8-8h8M17-43h8a8 8 0 0 1 8 8v8M33 3v6a8 8 0 0 1-8 8M-25 17a8 8 0 0 1-8-8v-6';

function Portrait({ background, foreground }: { background: string; foreground: string }) {
  return (
    <>
      <Rect x={-52} y={-62} width={104} height={124} rx={28} fill={background} />
      <Circle cy={-11} r={19} fill={foreground} />
      <Path
        d={SHOULDERS_PATH}
        fill={foreground}
        stroke={foreground}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </>
  );
}

/** Three fanned portraits, the middle one recognised. */
export function FaceIllustration() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="-135 -66 270 132">
        {[-1, 1].map((side) => (
          <G key={side} transform={`translate(${side * 82} 6) rotate(${side * 10}) scale(0.8)`}>
            <Portrait background={colors.accentTint} foreground={colors.canvas} />
          </G>
        ))}
        <Portrait background={colors.accent} foreground={colors.onAccent} />
        <Path
          d={VIEWFINDER_PATH}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: 132 } });
