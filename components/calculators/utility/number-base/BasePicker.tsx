import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PickerPill } from '@/components/form/PickerPill';
import { AppText } from '@/components/ui/AppText';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/tokens';
import { useFormatter } from '@/context/preferences';
import { createStylesHook } from '@/context/theme-context';
import { describeBase, formatDigitRange } from '@/lib/calculators/utility/numeral-inputs';
import { BASES, COMMON_BASES } from '@/lib/number-base/numeral';
import { useBaseNames } from './use-base-names';

type Props = { label: string; base: number; isOnGradient?: boolean; onSelect: (base: number) => void };

/** Below this screen width, the pill has room for the base's number only. */
const MIN_FULL_TEXT_WIDTH = 360;
const OTHER_BASES = BASES.filter((base) => !COMMON_BASES.includes(base));

/** A pill that opens the list of all bases. */
export function BasePicker({ label, base, isOnGradient, onSelect }: Props): ReactNode {
  const { translate, formatText } = useFormatter();
  const { getTitle } = useBaseNames();
  const { width, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const createOptions = (bases: number[], groupKey: string): SheetOption[] =>
    bases.map((optionBase) => ({
      id: String(optionBase),
      label: getTitle(optionBase),
      value: formatDigitRange(optionBase),
      group: translate(groupKey),
    }));
  return (
    <>
      <PickerPill
        label={label}
        text={width / fontScale < MIN_FULL_TEXT_WIDTH ? String(base) : formatText(describeBase(base))}
        isOnGradient={isOnGradient}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={[
            ...createOptions(COMMON_BASES, 'labels.commonBases'),
            ...createOptions(OTHER_BASES, 'labels.otherBases'),
          ]}
          selectedId={String(base)}
          onSelect={(id) => onSelect(Number(id))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Selects base 2, 8, 10 or 16 with one tap. */
export function BaseShortcuts({ label, base, isOnGradient, onSelect }: Props): ReactNode {
  const { getName, getCode } = useBaseNames();
  const styles = useStyles();
  const appearance = isOnGradient
    ? ({
        color: 'onGradient',
        selectedColor: 'deepAccent',
        selectedStyle: styles.selectedOnGradient,
      } as const)
    : ({ color: 'secondaryText', selectedColor: 'onAccent', selectedStyle: styles.selected } as const);
  return (
    <View role="radiogroup" aria-label={label} style={styles.shortcuts}>
      {COMMON_BASES.map((shortcutBase) => {
        const isSelected = shortcutBase === base;
        return (
          <Touchable
            key={shortcutBase}
            role="radio"
            label={getName(shortcutBase)}
            aria-checked={isSelected}
            onPress={() => onSelect(shortcutBase)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && appearance.selectedStyle]}>
              <AppText
                variant="overline"
                color={isSelected ? appearance.selectedColor : appearance.color}
                maxFontSizeMultiplier={1.2}
              >
                {getCode(shortcutBase)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  shortcuts: { flexDirection: 'row' },
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
  },
  selected: { backgroundColor: colors.accent },
  selectedOnGradient: { backgroundColor: colors.onGradient },
}));
