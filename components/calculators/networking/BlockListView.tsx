import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useCopyText } from '@/context/use-copy-text';
import type { BlockListDiagram } from '@/lib/calculators/networking/diagrams';

const INITIAL_BLOCK_COUNT = 16;

/** Three addresses do not fit side by side on a phone, so each block is a row of several lines. */
export function BlockListView({ visual: { title, blocks } }: { visual: BlockListDiagram }): ReactNode {
  const { t } = useTranslation(['calculator', 'common']);
  const { formatText } = useFormatter();
  const copyText = useCopyText();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownBlocks = isExpanded ? blocks : blocks.slice(0, INITIAL_BLOCK_COUNT);
  const copyBlocks = (): void => copyText(blocks.map((block) => block.cidr).join('\n'));

  return (
    <ListCard>
      <View style={styles.header}>
        <AppText role="heading" variant="strong" style={styles.title}>
          {formatText(title)}
        </AppText>
        <Button variant="text" icon="copy-outline" label={t('common:copy')} onPress={copyBlocks} />
      </View>
      {shownBlocks.map(({ cidr, details }) => (
        <ListRow key={cidr} title={cidr} subtitle={details.map(formatText).join('\n')} />
      ))}
      {shownBlocks.length < blocks.length && (
        <Button
          variant="text"
          label={t('charts.showAll', { total: blocks.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  title: { flex: 1 },
});
