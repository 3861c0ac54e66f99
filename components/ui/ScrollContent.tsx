import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/tokens';

type Props = ScrollViewProps & { isCentered?: boolean; ref?: Ref<ScrollView> };

/** A screen's scrolling body, with the standard padding and gap, clear of the home indicator. */
export function ScrollContent({ isCentered, ...props }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...props}
      contentContainerStyle={[
        styles.content,
        isCentered && styles.centered,
        { paddingBottom: bottom + SPACING.xl },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
