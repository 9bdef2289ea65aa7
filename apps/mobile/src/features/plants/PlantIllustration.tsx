import { Circle, Ellipse, Path } from 'react-native-svg';
import { usePalette } from '../../ui/illustrations/palette';
import { Cloud, Peak, Pines, Placed, Sun, type Placement } from '../../ui/illustrations/scenery';
import { Vignette } from '../../ui/illustrations/Vignette';

const PETAL_ANGLES_DEG = [0, 72, 144, 216, 288];

/** The origin is the foot of the stem. */
function Flower({ petalColor, ...placement }: Placement & { petalColor: string }) {
  const { pine, pineShade, backpack } = usePalette();
  return (
    <Placed {...placement}>
      <Path
        d="M0 0C3 -24 -3 -50 0 -76"
        stroke={pineShade}
        strokeWidth={3.5}
        strokeLinecap="round"
        fill="none"
      />
      <Path d="M1 -12C-18 -12 -30 -26 -31 -42C-12 -41 -1 -30 1 -12Z" fill={pine} />
      <Path d="M1 -24C17 -24 29 -35 31 -50C14 -50 3 -40 1 -24Z" fill={pineShade} />
      <Placed x={0} y={-78}>
        {PETAL_ANGLES_DEG.map((angleDeg) => (
          <Ellipse
            key={angleDeg}
            cx={0}
            cy={-14}
            rx={10}
            ry={12}
            fill={petalColor}
            transform={`rotate(${angleDeg})`}
          />
        ))}
        <Circle r={7.5} fill={backpack} />
      </Placed>
    </Placed>
  );
}

/** A flower in the frame of a viewfinder. */
export function PlantIllustration() {
  const { gear, snow } = usePalette();
  return (
    <Vignette
      sky={<Sun x={54} y={66} />}
      peaks={<Peak x={176} y={74} scale={0.66} hasSnow={false} />}
    >
      <Cloud x={160} y={36} scale={0.7} />
      <Pines
        trees={[
          [38, 146, 0.7],
          [198, 150, 0.7],
        ]}
      />
      <Flower x={72} y={180} scale={0.36} petalColor={snow} />
      <Flower x={170} y={182} scale={0.32} petalColor={snow} />
      <Flower x={120} y={182} scale={1.1} petalColor={gear} />
      <Path
        d="M80 72V64Q80 56 88 56H96M144 56H152Q160 56 160 64V72M160 118V126Q160 134 152 134H144M96 134H88Q80 134 80 126V118"
        stroke={snow}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </Vignette>
  );
}
