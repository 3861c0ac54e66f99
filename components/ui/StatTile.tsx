import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useCopyText } from '@/context/use-copy-text';
import type { TextSegment } from '@/lib/text/formatter';
import { AppText } from './AppText';
import { useCardStyles } from './Card';
import { Touchable } from './Touchable';
import { ValueText } from './ValueText';

/** A value over its label, for a TileGrid. Pressing it copies the value. */
export function StatTile({ label, segments }: { label: string; segments: TextSegment[] }): ReactNode {
  const { surface } = useCardStyles();
  const copyText = useCopyText();
  const valueText = segments.map((segment) => segment.text).join('');
  return (
    <Touchable
      label={`${label}, ${valueText}`}
      onPress={() => copyText(valueText)}
      style={[surface, styles.tile]}
    >
      <ValueText variant="title" segments={segments} />
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: SPACING.md, paddingHorizontal: 14 },
});
