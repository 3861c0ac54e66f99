import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { AppText } from './AppText';
import { FittedText } from './FittedText';

type Props = { title: string; overline?: string; children?: ReactNode };

/** The header of a tab; `children` are its actions. */
export function TabHeader({ title, overline, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        {overline ? (
          <AppText variant="overline" color="secondaryText" maxFontSizeMultiplier={1.3}>
            {overline}
          </AppText>
        ) : null}
        <FittedText role="heading" variant="tabTitle" text={title} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 74,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
