import { Text, type ColorName } from '../../../ui';

/** Keeps large text from pushing the map or the position off the screen. */
const MAX_FONT_SCALE = 1.2;

export function Footnote({
  children,
  color = 'textSecondary',
}: {
  children: string;
  color?: ColorName;
}) {
  return (
    <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  );
}
