import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/tokens';

const MIN_TWO_COLUMN_WIDTH = 240;

/** Two equal columns, or one at large text sizes. With `fillsLastRow`, an odd last child takes the row. */
export function TileGrid({
  children,
  fillsLastRow,
}: {
  children: ReactNode;
  fillsLastRow?: boolean;
}): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.cell, hasTwoColumns && styles.halfWidth, fillsLastRow && styles.growing]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { width: '100%', padding: SPACING.md / 2 },
  halfWidth: { width: '50%' },
  growing: { flexGrow: 1 },
});
