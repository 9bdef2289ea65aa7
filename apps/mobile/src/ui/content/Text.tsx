import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  fonts,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../theme';

const LARGE_FONT_SIZE = 20;
const MAX_FONT_SCALE = 2;
const MAX_LARGE_FONT_SCALE = 1.4;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, so that a changing number does not move. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
