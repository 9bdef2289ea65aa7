import { preventUnitBreaks } from '@hiking/domain/format';
import { Children } from 'react';
import {
  Text as NativeText,
  useWindowDimensions,
  type TextProps as NativeTextProps,
} from 'react-native';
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

function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE;
}

/** Returns the height of one line of `variant` at the system's text size. */
export function useLineHeight(variant: TextVariant): number {
  const { fontScale } = useWindowDimensions();
  return typography[variant].lineHeight * Math.min(fontScale, getMaxFontScale(variant));
}

/** A number stays on one line with its unit, except in `selectable` text, which can be copied. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  style,
  children,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' && !textProps.selectable ? preventUnitBreaks(child) : child,
      )}
    </NativeText>
  );
}
