import { Path } from 'react-native-svg';
import { Flag, Hiker } from '../../../ui/illustrations/figures';
import { usePalette } from '../../../ui/illustrations/palette';
import { Cloud, Peak, Pines, Sun } from '../../../ui/illustrations/scenery';
import { Vignette } from '../../../ui/illustrations/Vignette';

export function CrewIllustration() {
  const { path } = usePalette();
  return (
    <Vignette
      sky={<Sun x={70} y={56} />}
      peaks={
        <>
          <Peak x={84} y={82} scale={0.58} hasSnow={false} />
          <Peak x={146} y={48} scale={0.9} />
        </>
      }
    >
      <Cloud x={192} y={76} scale={0.7} />
      <Flag x={146} y={48} scale={0.8} />
      <Path
        d="M20 200C60 178 120 172 150 160S178 146 186 140L192 142C186 152 176 164 156 172S112 188 100 200Z"
        fill={path}
      />
      <Pines
        trees={[
          [38, 152, 0.8],
          [196, 176, 0.95],
        ]}
      />
      <Hiker x={162} y={162} scale={0.72} isCheering />
      <Hiker x={122} y={178} scale={0.86} />
      <Hiker x={80} y={190} />
    </Vignette>
  );
}
