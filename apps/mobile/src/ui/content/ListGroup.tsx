import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each pair. */
export function ListGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, rowIndex) => (
        <Fragment>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.xs },
});
