import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// React Native's own ScrollView loses horizontal drags to a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../ui';

/** A row that scrolls from edge to edge, inside a parent that has the screen margin. */
export function HorizontalList({
  children,
  gap = 'sm',
}: {
  children: ReactNode;
  gap?: keyof typeof spacing;
}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
