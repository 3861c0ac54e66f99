import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { AppText } from './AppText';

export function SectionLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="secondaryText" style={styles.label}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ label: { marginTop: SPACING.xs } });
