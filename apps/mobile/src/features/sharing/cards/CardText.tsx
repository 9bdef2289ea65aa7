import type { ComponentProps } from 'react';
import { Row, Text } from '../../../ui';
import { UNIT_PATTERN } from '../../../ui/content/Stat';
import { toPoints } from './card-geometry';

const DISPLAY_SIZE = 20;

interface CardTextProps extends ComponentProps<typeof Text> {
  /** The font size in card units. */
  size: number;
}

/** Text in a shared image, which ignores the phone's font scale. */
export function CardText({ size, style, ...textProps }: CardTextProps) {
  const sizeStyle = {
    fontSize: toPoints(size),
    lineHeight: toPoints(size * 1.22),
    letterSpacing: size >= DISPLAY_SIZE ? toPoints(size * -0.025) : 0,
  };
  return (
    <Text
      weight="bold"
      allowFontScaling={false}
      numberOfLines={1}
      style={[sizeStyle, style]}
      {...textProps}
    />
  );
}

/** A formatted value, such as "2 h 10 min", with its units at half size. */
export function CardQuantity({ value, size, color }: CardTextProps & { value: string }) {
  return (
    <Row align="baseline" style={{ gap: toPoints(size / 10) }}>
      {value.split(UNIT_PATTERN).map(
        (part, partIndex) =>
          part !== '' && (
            <CardText key={partIndex} size={partIndex % 2 === 0 ? size : size / 2} color={color}>
              {part.trim()}
            </CardText>
          ),
      )}
    </Row>
  );
}
