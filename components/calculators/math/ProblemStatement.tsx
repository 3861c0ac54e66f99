import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/context/theme-context';

/** The problem as it reads with the values typed so far. */
export function ProblemStatement({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <AppText variant="title" color="accent" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.accentTint },
  text: { textAlign: 'center' },
}));
