import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, ScrollView, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Icon } from '@/components/ui/Icon';
import { estimateTextWidth } from '@/lib/text/text-width';
import { Touchable } from '@/components/ui/Touchable';
import { useMeasuredWidth } from '@/components/ui/use-measured-width';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import { useCopyText } from '@/context/use-copy-text';
import type { Table, TableRow } from '@/lib/calculators/charts';
import { ChartCard } from './ChartCard';
import { ColorDot } from './Legend';
import { layOutColumns, type ColumnLayout } from './table-columns';

const INITIAL_ROW_COUNT = 16;
/** Room in the first column for a chevron, a color dot, or a child row's label. */
const FIRST_COLUMN_EXTRA_WIDTH = 1.4;

function Row({
  row,
  layout,
  isChild,
}: {
  row: TableRow;
  layout: ColumnLayout;
  isChild?: boolean;
}): ReactNode {
  const { formatText } = useFormatter();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const texts = row.cells.map(formatText);
  const cells = texts.map((text, index) => (
    <View key={index} style={[styles.cell, { width: layout.widths[index] }]}>
      {index === 0 && row.color && <ColorDot color={row.color} />}
      {index === 0 && row.getChildRows && (
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="accent" />
      )}
      <AppText
        variant={row.isHighlighted ? 'strong' : 'label'}
        color={isChild ? 'secondaryText' : 'text'}
        style={[styles.cellText, index > 0 && styles.rightAligned, { fontSize: layout.fontSize }]}
      >
        {text}
      </AppText>
    </View>
  ));
  const rowStyle = [styles.row, row.isHighlighted && styles.highlighted, isChild && styles.child];

  if (!row.getChildRows)
    return (
      <View accessible style={rowStyle}>
        {cells}
      </View>
    );
  return (
    <>
      <Touchable
        label={texts.join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[rowStyle, styles.expandable]}
      >
        {cells}
      </Touchable>
      {isExpanded &&
        row.getChildRows().map((child, index) => <Row key={index} row={child} layout={layout} isChild />)}
    </>
  );
}

function TableBody({ table: { headers, getRows, copyText } }: { table: Table }): ReactNode {
  const { t } = useTranslation(['calculator', 'common']);
  const { formatText } = useFormatter();
  const copy = useCopyText();
  const styles = useStyles();
  const [width, handleLayout] = useMeasuredWidth();
  const [showsAllRows, setShowsAllRows] = useState(false);
  const allRows = getRows();
  const rows =
    showsAllRows || allRows.length <= INITIAL_ROW_COUNT + 4 ? allRows : allRows.slice(0, INITIAL_ROW_COUNT);
  const headerTexts = headers?.map(formatText);
  const sampleRows = [...rows, ...(rows.at(-1)?.getChildRows?.().slice(-1) ?? [])];
  const layout = layOutColumns({
    rows: [headerTexts ?? [], ...sampleRows.map((row) => row.cells.map(formatText))],
    measureText: (text) => estimateTextWidth(text) * Math.min(PixelRatio.getFontScale(), 2),
    firstColumnExtraWidth: rows.some((row) => row.color) ? FIRST_COLUMN_EXTRA_WIDTH : 0,
    availableWidth: width,
  });

  return (
    <View onLayout={handleLayout} style={styles.table}>
      <ScrollView horizontal keyboardShouldPersistTaps="always">
        <View>
          {headerTexts && (
            <View style={styles.header}>
              {headerTexts.map((text, index) => (
                <AppText
                  key={index}
                  variant="caption"
                  color="secondaryText"
                  style={[
                    styles.headerCell,
                    index > 0 && styles.rightAligned,
                    { width: layout.widths[index] },
                  ]}
                >
                  {text}
                </AppText>
              ))}
            </View>
          )}
          {rows.map((row, index) => (
            <Row key={index} row={row} layout={layout} />
          ))}
        </View>
      </ScrollView>
      {rows.length < allRows.length && (
        <Button
          variant="text"
          label={t('charts.showAll', { total: allRows.length })}
          onPress={() => setShowsAllRows(true)}
        />
      )}
      {copyText ? (
        <Button variant="text" icon="copy-outline" label={t('common:copy')} onPress={() => copy(copyText)} />
      ) : null}
    </View>
  );
}

export function TableView({ visual }: { visual: Table }): ReactNode {
  const { formatText } = useFormatter();
  const body = <TableBody table={visual} />;
  return visual.isCollapsible && visual.title ? (
    <Disclosure title={formatText(visual.title)} icon="list-outline">
      {body}
    </Disclosure>
  ) : (
    <ChartCard title={visual.title}>{body}</ChartCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  table: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  headerCell: { paddingHorizontal: 6 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingVertical: SPACING.xs,
    borderRadius: 8,
  },
  expandable: { minHeight: MIN_TOUCH_SIZE },
  highlighted: { backgroundColor: colors.accentTint },
  child: { minHeight: 28, borderRadius: 0, backgroundColor: colors.field },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  cellText: { flex: 1, lineHeight: 18 },
  rightAligned: { textAlign: 'right' },
}));
