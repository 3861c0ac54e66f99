import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '@/constants/tokens';

const MIN_TWO_COLUMN_WIDTH = 240;

type Props = {
  /** A child that is alone in its row takes the row's width. */
  fillsLastRow?: boolean;
  /** The children that need a row of their own. */
  wideIndexes?: number[];
  children: ReactNode;
};

/** Two equal columns, or one at large text sizes. */
export function TileGrid({ fillsLastRow, wideIndexes = [], children }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[
            styles.cell,
            hasTwoColumns && !wideIndexes.includes(index) && styles.halfWidth,
            fillsLastRow && styles.growing,
          ]}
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
