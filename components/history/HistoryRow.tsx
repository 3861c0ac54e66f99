import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { CalculatorIcon } from '@/components/catalog/CalculatorIcon';
import { openCalculator } from '@/components/catalog/open-calculator';
import { openNoteDialog } from '@/components/results/note-dialog-store';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useCalculatorFormatter } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import { decodeSavedResult, type SavedResultRow } from '@/lib/database/saved-result-row';
import { getLocalTime } from '@/lib/dates/calendar-date';
import { formatTime } from '@/lib/dates/format-date';
import { formatBriefInputs, getCalculatorName } from '@/lib/results/describe-result';
import { useHistoryState } from './history-store';
import { useDeleteResults } from './use-delete-results';

export function HistoryRow({ row }: { row: SavedResultRow }): ReactNode {
  const { t } = useTranslation(['common', 'calculator']);
  const styles = useStyles();
  const result = useMemo(() => decodeSavedResult(row), [row]);
  const { id, calculatorId, note } = result;
  const formatter = useCalculatorFormatter(calculatorId, result.currencyCode);
  const deleteResults = useDeleteResults();
  const toggleResult = useHistoryState((state) => state.toggleResult);
  const isSelected = useHistoryState(
    ({ selection }) => selection && selection.ids.includes(id) !== selection.isInverted,
  );
  const isSelecting = isSelected !== undefined;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  // The list recycles rows, so a swiped one must not stay open for the next result.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [id, isSelecting]);

  const name = getCalculatorName(formatter);
  const inputsText = formatBriefInputs(result, formatter);
  const valueText = formatter.formatText(result.primaryOutput);
  const timeText = formatTime(getLocalTime(result.createdAt), formatter.locale);
  const noteLabel = t(note ? 'calculator:actions.editNote' : 'calculator:actions.addNote');

  function openResult(): void {
    if (isSelecting) toggleResult(id);
    // The touch that swipes a row can also end as a press.
    else if (!isSwipedRef.current) openCalculator(calculatorId, { resultId: id });
  }

  function deleteResult(): void {
    void deleteResults({ ids: [id], isInverted: false });
  }

  function editNote(): void {
    swipeableRef.current?.close();
    openNoteDialog(id, note);
  }

  // Screen readers reach these two through the row's accessibility actions.
  const renderActions = (): ReactNode => (
    <View aria-hidden style={styles.actions}>
      <IconButton
        icon="create-outline"
        variant="primary"
        label={noteLabel}
        onPress={editNote}
        style={styles.action}
      />
      <IconButton
        icon="trash-outline"
        variant="primary"
        label={t('delete')}
        onPress={deleteResult}
        style={[styles.action, styles.deleteAction]}
      />
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isSelecting}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.surface}
    >
      <Touchable
        testID="history-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        label={[name, valueText, inputsText, note, timeText].filter(Boolean).join(', ')}
        accessibilityActions={[
          { name: 'delete', label: t('delete') },
          { name: 'editNote', label: noteLabel },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? deleteResult() : editNote()
        }
        onPress={openResult}
        onLongPress={() => isSwipedRef.current || toggleResult(id)}
        style={styles.row}
      >
        {isSelecting ? (
          <View style={styles.checkbox}>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'accent' : 'secondaryText'}
            />
          </View>
        ) : (
          <CalculatorIcon calculatorId={calculatorId} size={38} />
        )}
        <View style={styles.texts}>
          <View style={[styles.line, styles.heading]}>
            <AppText variant="strong" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="strong" numberOfLines={3} style={styles.value}>
              {valueText}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.texts}>
              {inputsText}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {timeText}
            </AppText>
          </View>
          {note ? (
            <AppText variant="label" color="accent">
              {note}
            </AppText>
          ) : null}
        </View>
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  surface: { backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingHorizontal: 14,
  },
  checkbox: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1 },
  line: { flexDirection: 'row', columnGap: SPACING.sm },
  heading: { flexWrap: 'wrap' },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
  actions: { flexDirection: 'row', paddingVertical: 1 },
  action: { width: 68, height: '100%', borderRadius: 0 },
  deleteAction: { backgroundColor: colors.error },
}));
