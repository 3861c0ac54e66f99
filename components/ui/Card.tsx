import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useCardStyles();
  return <View {...props} style={[styles.surface, styles.padded, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useCardStyles().divider} />;
}

/** A card of rows, with a line between its direct children. */
export function ListCard({ children, style, ...props }: ViewProps): ReactNode {
  const styles = useCardStyles();
  return (
    <View {...props} style={[styles.surface, styles.list, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** `surface` makes any other view, such as a Touchable, look like a card. */
export const useCardStyles = createStylesHook(({ colors }) => ({
  surface: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  list: { paddingHorizontal: SPACING.lg },
  divider: { height: 1, backgroundColor: colors.border },
}));
