import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../ui';

/** A hexagonal emblem of a flag on a snow-capped peak. `size` is its height. */
export function SummitBadge({ size }: { size: number }) {
  const { accent, brand, onBrand } = useTheme().colors;
  return (
    <View aria-hidden>
      <Svg width={(size * 64) / 72} height={size} viewBox="0 0 64 72">
        <Path
          d="M32 4 60 20v32L32 68 4 52V20Z"
          fill={accent}
          stroke={accent}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Path
          d="M32 7.5 57 21.75v28.5L32 64.5 7 50.25v-28.5Z"
          fill="none"
          stroke={brand}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        <Circle cx={18} cy={27} r={4} fill={onBrand} />
        <Path d="m34 48 12-15 11 14v3.25L32 64.5Z" fill={brand} fillOpacity={0.5} />
        <Path d="M9 51.4 30 27l21 26.7L32 64.5Z" fill={brand} />
        <Path d="m30 29.5-7.2 8.4 4.4-1.4 2.8 3.5 2.6-3.6 4 1.4Z" fill={onBrand} />
        <Path d="M30 28V14.5" stroke={brand} strokeWidth={1.6} strokeLinecap="round" />
        <Path d="M30 14.5h10.5l-2.6 3.25 2.6 3.25H30Z" fill={brand} />
        <Path
          d="M31 61c8-4-8-6-5-9.5 1.6-1.8 7-2.5 5-7"
          fill="none"
          stroke={accent}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
