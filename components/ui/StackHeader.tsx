import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { FittedText } from './FittedText';
import { IconButton } from './IconButton';

/** Goes to Home when the screen was opened by a link and has nothing under it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The header of a pushed screen; `children` are its actions. */
export function StackHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('back')} onPress={navigateBack} />
      <FittedText
        role="heading"
        variant="title"
        text={title}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1, marginLeft: SPACING.xs },
});
