import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { useCopyText } from '@/context/use-copy-text';
import type { BaseTable } from '@/lib/calculators/utility/diagrams';
import { formatNumeral } from '@/lib/number-base/numeral';
import { createMessage } from '@/lib/text/display-text';
import { NumeralText } from './NumeralText';
import { useBaseNames } from './use-base-names';

export function BaseTableView({ visual: { numerals } }: { visual: BaseTable }): ReactNode {
  const { formatText } = useFormatter();
  const { getName, getCode } = useBaseNames();
  const copyText = useCopyText();
  return (
    <ListCard>
      {numerals.map((numeral) => (
        <View key={numeral.base} style={styles.row}>
          <AppText variant="overline" color="accent" aria-label={getName(numeral.base)} style={styles.code}>
            {getCode(numeral.base)}
          </AppText>
          <View style={styles.value}>
            <NumeralText numeral={numeral} variant="strong" color="text" />
          </View>
          <IconButton
            icon="copy-outline"
            variant="plain"
            label={formatText(createMessage('labels.copyInBase', { base: numeral.base }))}
            onPress={() => copyText(formatNumeral(numeral))}
          />
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: 2, marginRight: -SPACING.md },
  code: { minWidth: 44, paddingVertical: 14, paddingRight: SPACING.sm },
  value: { flex: 1, paddingVertical: 11 },
});
