import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: StackProps) {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  canWrap,
  style,
  ...stackProps
}: StackProps & { canWrap?: boolean }) {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...stackProps} />;
}
