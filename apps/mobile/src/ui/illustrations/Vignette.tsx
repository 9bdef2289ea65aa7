import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { usePalette } from './palette';
import { Sky } from './scenery';

export const VIGNETTE_HEIGHT = 190;

interface VignetteProps {
  /** Drawn in the sky, behind the distant ridge. */
  sky?: ReactNode;
  /** Drawn between the distant ridge and the hills. */
  peaks: ReactNode;
  /** Drawn on the hills. */
  children?: ReactNode;
  /** Drawn last and not clipped to the disc. */
  foreground?: ReactNode;
}

/** A round landscape in a 240 by 200 coordinate system. */
export function Vignette({ sky, peaks, children, foreground }: VignetteProps) {
  const palette = usePalette();
  const clipId = useId();

  return (
    <View aria-hidden>
      <Svg width={228} height={VIGNETTE_HEIGHT} viewBox="0 0 240 200">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={120} cy={100} r={98} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Sky width={240} height={200} topColor={palette.skyTop} bottomColor={palette.skyBottom} />
          {sky}
          <Path
            d="M10 118L40 92L58 104L88 84L130 108L176 86L196 100L212 92L230 108V160H10Z"
            fill={palette.farRidge}
          />
          {peaks}
          <Path d="M10 128Q56 112 112 134T230 122V200H10Z" fill={palette.farHill} />
          <Path d="M10 160Q70 136 130 150T230 144V200H10Z" fill={palette.hill} />
          {children}
          <Path
            d="M10 152Q66 156 90 200H10ZM230 150Q172 160 150 200H230Z"
            fill={palette.nearHill}
          />
        </G>
        {foreground}
      </Svg>
    </View>
  );
}
