import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionBar, spacing } from '../../ui';

/** The scrolling content and the actions of one tab of the share screen. */
export function SharePane({ children, footer }: { children: ReactNode; footer?: ReactNode }) {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
