import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../ui';
import { Hiker } from '../../../ui/illustrations/figures';
import { Peak, Pines, Placed, Sun, type Placement } from '../../../ui/illustrations/scenery';
import { Vignette } from '../../../ui/illustrations/Vignette';

/** The tip of the bubble is at (x, y). */
function SpeechBubble({
  color,
  dotColor,
  ...placement
}: Placement & { color: string; dotColor: string }) {
  return (
    <Placed {...placement}>
      <Path d="M-12 -35H12A14 14 0 0 1 12 -7H6L0 0L-6 -7H-12A14 14 0 0 1 -12 -35Z" fill={color} />
      {[-10, 0, 10].map((x) => (
        <Circle key={x} cx={x} cy={-21} r={2.8} fill={dotColor} />
      ))}
    </Placed>
  );
}

export function ChatIllustration() {
  const { colors } = useTheme();
  return (
    <Vignette sky={<Sun x={70} y={52} />} peaks={<Peak x={126} y={48} scale={0.9} />}>
      <Pines
        trees={[
          [44, 154, 0.8],
          [198, 156, 0.9],
        ]}
      />
      <Hiker x={94} y={182} scale={1.05} />
      <Hiker x={146} y={178} isCheering />
      <SpeechBubble x={92} y={122} color={colors.brand} dotColor={colors.onBrand} />
      <SpeechBubble x={152} y={114} color={colors.accent} dotColor={colors.onAccent} />
    </Vignette>
  );
}
