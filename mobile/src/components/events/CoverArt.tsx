import { range, sumBy } from 'es-toolkit';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const GRADIENTS = [
  ['#38BDF8', '#2563EB', '#312E81'],
  ['#FDBA74', '#E11D48', '#4C1D95'],
  ['#5EEAD4', '#0E7490', '#1E3A8A'],
  ['#F0ABFC', '#7C3AED', '#1E1B4B'],
  ['#FCD34D', '#EA580C', '#831843'],
] as const;
const LIGHT_COLOR = '#FFF7E0';
const CANVAS_WIDTH = 1200;
const GARLAND_WIDTH = 400;
const BULB_COUNT = 9;
const GARLANDS = [
  { offsetX: -130, top: 20, sag: 105 },
  { offsetX: -320, top: 70, sag: 115 },
];
const GLOWS = [
  { cx: 150, cy: 300, r: 120 },
  { cx: 470, cy: 270, r: 64 },
  { cx: 760, cy: 250, r: 130 },
  { cx: 660, cy: 330, r: 76 },
  { cx: 1080, cy: 280, r: 90 },
];

/** One parabolic span of string lights. */
function Garland({ left, top, sag }: { left: number; top: number; sag: number }) {
  return (
    <G>
      <Path
        d={`M${left} ${top} q${GARLAND_WIDTH / 2} ${sag * 2} ${GARLAND_WIDTH} 0`}
        fill="none"
        stroke={LIGHT_COLOR}
        strokeOpacity={0.25}
      />
      {range(BULB_COUNT).map((index) => {
        const fraction = (index + 0.5) / BULB_COUNT;
        const cx = left + fraction * GARLAND_WIDTH;
        const cy = top + 4 * sag * fraction * (1 - fraction) + 4;
        return (
          <G key={index}>
            <Circle cx={cx} cy={cy} r={10} opacity={0.12} />
            <Circle cx={cx} cy={cy} r={3.5} opacity={0.7} />
          </G>
        );
      })}
    </G>
  );
}

/** String lights over a gradient, for an event without a picture. `seed` selects the colours. */
export function CoverArt({ seed }: { seed: string }) {
  const checksum = sumBy([...seed], (character) => character.charCodeAt(0));
  return (
    <LinearGradient
      aria-hidden
      colors={GRADIENTS[checksum % GRADIENTS.length] ?? GRADIENTS[0]}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.2, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} 440`}
        preserveAspectRatio="xMidYMin slice"
        fill={LIGHT_COLOR}
      >
        {GLOWS.map((glow) => (
          <Circle key={glow.cx} {...glow} opacity={0.08} />
        ))}
        {GARLANDS.flatMap(({ offsetX, ...shape }) =>
          range(offsetX, CANVAS_WIDTH, GARLAND_WIDTH).map((left) => (
            <Garland key={left} left={left} {...shape} />
          )),
        )}
      </Svg>
    </LinearGradient>
  );
}
