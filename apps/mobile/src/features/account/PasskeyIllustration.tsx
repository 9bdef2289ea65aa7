import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../ui';
import { Cloud, Peak, Pines, Sun } from '../../ui/illustrations/scenery';
import { Vignette } from '../../ui/illustrations/Vignette';

export function PasskeyIllustration() {
  const { colors } = useTheme();
  return (
    <Vignette
      sky={<Sun x={70} y={56} />}
      peaks={<Peak x={132} y={44} scale={0.9} />}
      foreground={
        <G transform="translate(120 150)">
          <Circle r={38} fill={colors.accent} stroke={colors.background} strokeWidth={5} />
          <G
            transform="rotate(-40)"
            fill="none"
            stroke={colors.brand}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Circle cx={-13} r={9} />
            <Path d="M-4 0H22V9M12 0V7" />
          </G>
        </G>
      }
    >
      <Cloud x={188} y={66} scale={0.7} />
      <Pines
        trees={[
          [44, 152, 0.8],
          [60, 158, 1],
          [186, 160, 1],
        ]}
      />
    </Vignette>
  );
}
