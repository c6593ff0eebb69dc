import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useColors } from '@/styles/theme';

const CARD_SIZE = { width: 150, height: 200 };
const BALLOONS = [
  { cx: 48, cy: 78, fill: '#FDE68A' },
  { cx: 104, cy: 70, fill: '#FDA4AF' },
  { cx: 76, cy: 54, fill: '#FFFFFF' },
];
const STARS = [
  { cx: 60, cy: 30 },
  { cx: 84, cy: 66 },
  { cx: 132, cy: 84 },
  { cx: 96, cy: 20 },
];

interface PictureProps {
  id: string;
  transform: string;
  skyColors: [string, string];
  children: ReactNode;
}

function Picture({ id, transform, skyColors, children }: PictureProps) {
  const colors = useColors();
  return (
    <G transform={transform}>
      <Defs>
        <ClipPath id={`${id}-frame`}>
          <Rect {...CARD_SIZE} rx={28} />
        </ClipPath>
        <LinearGradient id={`${id}-sky`} x2="0" y2="1">
          <Stop offset={0} stopColor={skyColors[0]} />
          <Stop offset={0.8} stopColor={skyColors[1]} />
        </LinearGradient>
      </Defs>
      <Rect
        {...CARD_SIZE}
        rx={28}
        fill={`url(#${id}-sky)`}
        stroke={colors.canvas}
        strokeWidth={10}
      />
      <G clipPath={`url(#${id}-frame)`}>
        <Rect {...CARD_SIZE} fill={`url(#${id}-sky)`} />
        {children}
      </G>
    </G>
  );
}

/** Three fanned pictures that fill the height left over by the Welcome screen's text. */
export function WelcomeArt() {
  return (
    <View aria-hidden style={styles.container}>
      <Svg viewBox="0 0 360 260" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Picture
          id="sunset"
          transform="translate(2 72) rotate(-12) scale(0.88)"
          skyColors={['#F43F5E', '#FCD34D']}
        >
          <Circle cx={58} cy={124} r={30} fill="#FFF7ED" />
          <Rect y={128} width={150} height={72} fill="#4338CA" />
          <Path
            d="M32 140h52M42 154h32M50 168h16"
            stroke="#FDBA74"
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Picture>
        <Picture
          id="night"
          transform="translate(228 44) rotate(12) scale(0.88)"
          skyColors={['#1E1B4B', '#7C3AED']}
        >
          {STARS.map((star) => (
            <Circle key={star.cx} {...star} r={1.8} fill="#FFFFFF" />
          ))}
          <Circle cx={114} cy={48} r={15} fill="#FEF3C7" />
          <Path d="M0 170l60-62 34 36 26-24 30 30v50H0z" fill="#312E81" />
          <Path d="M0 176q76-28 150-4v28H0z" fill="#1E1B4B" />
        </Picture>
        <Picture
          id="party"
          transform="translate(96 8) scale(1.12)"
          skyColors={['#2563EB', '#7DD3FC']}
        >
          <Path d="M0 158q50-26 150 2v40H0z" fill="#34D399" />
          {BALLOONS.map(({ cx, cy }) => (
            <Path
              key={cx}
              d={`M${cx} ${cy}Q${cx} 130 76 180`}
              fill="none"
              stroke="#FFFFFF"
              strokeWidth={1.2}
            />
          ))}
          {BALLOONS.map((balloon) => (
            <Ellipse key={balloon.cx} {...balloon} rx={21} ry={26} />
          ))}
          <Path d="M0 186q90-30 150-12v26H0z" fill="#059669" />
        </Picture>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1, minHeight: 120 } });
