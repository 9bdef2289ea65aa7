import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorName } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  backgroundColor?: ColorName;
  color?: ColorName;
}

/** A decorative disc with the first character of `name`. */
export function Avatar({
  name,
  size = 36,
  backgroundColor = 'brand',
  color = 'onBrand',
}: AvatarProps) {
  const { colors } = useTheme();
  const [initial = ''] = Array.from(name.trim());

  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: colors[backgroundColor] }]}
    >
      <Text
        weight="bold"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
