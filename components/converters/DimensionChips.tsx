import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { Chip } from '@/components/ui/Chip';
import { useProgressiveList } from '@/components/ui/Deferred';
import { IconButton } from '@/components/ui/IconButton';
import { RADIUS, SPACING } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { createDimensionName } from '@/lib/calculators/utility/unit-converter';
import { DIMENSION_IDS, type DimensionId } from '@/lib/units/unit-table';
import { useIsShortScreen } from './use-is-short-screen';

type Props = { selectedId: DimensionId; onSelect: (dimensionId: DimensionId) => void; onSearch: () => void };

/** Enough to fill a phone's width. */
const INITIAL_CHIP_COUNT = 5;
/** How much of the previous chip stays visible, to show that the line scrolls both ways. */
const PREVIOUS_CHIP_WIDTH = 72;

/** Keeps the selected dimension in view. On a short screen it hides while typing, to leave room for the result. */
export function DimensionChips({ selectedId, onSelect, onSearch }: Props): ReactNode {
  const { t } = useTranslation('converters');
  const { formatText } = useFormatter();
  const dimensionIds = useProgressiveList(DIMENSION_IDS, INITIAL_CHIP_COUNT);
  const isShortScreen = useIsShortScreen();
  const isHidden = useStore(useKeypad().store, (state) => isShortScreen && state.layout !== undefined);
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<DimensionId, number>());
  const [contentWidth, setContentWidth] = useState(0);

  useEffect(() => {
    const offset = chipOffsetsRef.current.get(selectedId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, offset - PREVIOUS_CHIP_WIDTH), animated: false });
  }, [selectedId, contentWidth, isHidden]);

  return (
    <View style={[styles.row, isHidden && styles.hidden]}>
      <IconButton
        icon="search-outline"
        label={t('unitConverter.searchUnits')}
        style={styles.search}
        onPress={onSearch}
      />
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label={t('unitConverter.dimension')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.chips}
        onContentSizeChange={setContentWidth}
      >
        {dimensionIds.map((dimensionId) => (
          <View
            key={dimensionId}
            onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(dimensionId, nativeEvent.layout.x)}
          >
            <Chip
              label={formatText(createDimensionName(dimensionId))}
              isSelected={dimensionId === selectedId}
              onPress={() => onSelect(dimensionId)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginRight: -SPACING.lg },
  hidden: { display: 'none' },
  search: { borderRadius: RADIUS.pill },
  chips: { gap: SPACING.sm, paddingRight: SPACING.lg },
});
