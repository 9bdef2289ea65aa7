import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ icon: Glyph, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
