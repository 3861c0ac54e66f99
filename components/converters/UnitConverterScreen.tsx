import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { ResultActions } from '@/components/calculator/ResultActions';
import { PickerPill } from '@/components/form/PickerPill';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { AfterFirstFrame, Deferred } from '@/components/ui/Deferred';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useCalculatorSession } from '@/context/calculator-session';
import { useLiveQuery, useMutationRunner } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import type { ValidEvaluation } from '@/lib/calculators/define-calculator';
import { createUnitName } from '@/lib/calculators/utility/unit-converter';
import { listRecentUnitPairs, saveRecentUnitPair } from '@/lib/database/recent-unit-pairs';
import { localizeDecimalSeparator, roundForDisplay } from '@/lib/numbers/format-number';
import { getDimensionPair, listRecentUnits, selectUnit, type UnitPair } from '@/lib/units/unit-pairs';
import { areUnitsCompatible, getUnitDimension } from '@/lib/units/unit-table';
import { ConverterPanels } from './ConverterPanels';
import { DimensionChips } from './DimensionChips';
import { UnitAmountField } from './UnitAmountField';
import { UnitPicker } from './UnitPicker';
import { UnitResult } from './UnitResult';
import { UnitTable } from './UnitTable';
import { useUnitPair } from './use-unit-pair';
import { useUnitSwap } from './use-unit-swap';

type PickerRequest = { title: string; side: keyof UnitPair; listsAllDimensions: boolean };

const RESULT_OFFSET = 270;
const COPY_PRECISION = { significantDigits: 15 };

function RecentPairWriter({ fromUnit, toUnit }: UnitPair): ReactNode {
  const runMutation = useMutationRunner();
  useEffect(() => {
    if (areUnitsCompatible(fromUnit, toUnit)) void runMutation(saveRecentUnitPair, { fromUnit, toUnit });
  }, [fromUnit, toUnit, runMutation]);
  return null;
}

function UnitConverter(): ReactNode {
  const { t } = useTranslation('converters');
  const { translate, formatText, locale } = useFormatter();
  const { setFormValues } = useCalculatorSession();
  const { closeKeypad } = useKeypad();
  const pair = useUnitPair();
  const { fromUnit, toUnit } = pair;
  const recentPairs = useLiveQuery(listRecentUnitPairs).data ?? [];
  const { amountTexts, swapSides, clearSwap } = useUnitSwap();
  const [pickerRequest, setPickerRequest] = useState<PickerRequest>();

  function openPicker(title: string, side: keyof UnitPair, { listsAllDimensions = false } = {}): void {
    closeKeypad();
    setPickerRequest({ title, side, listsAllDimensions });
  }

  function getCopyText({ outputs }: ValidEvaluation): string {
    return localizeDecimalSeparator(roundForDisplay(outputs.convertedAmount.value, COPY_PRECISION), locale);
  }

  function renderPill(side: keyof UnitPair, text: string): ReactNode {
    const label = translate(`inputs.${side}`);
    return (
      <PickerPill
        label={label}
        text={text}
        isOnGradient={side === 'toUnit'}
        onPress={() => openPicker(label, side)}
      />
    );
  }

  const targetName =
    toUnit === 'foot' || toUnit === 'stone' || toUnit === 'pound'
      ? t(`unitConverter.compoundNames.${toUnit}`)
      : formatText(createUnitName(toUnit));
  return (
    <>
      <AfterFirstFrame fallback={<View style={{ height: MIN_TOUCH_SIZE }} />}>
        <DimensionChips
          selectedId={getUnitDimension(fromUnit)}
          onSelect={(dimensionId) => setFormValues(getDimensionPair(dimensionId, recentPairs))}
          onSearch={() =>
            openPicker(t('unitConverter.searchUnits'), 'fromUnit', { listsAllDimensions: true })
          }
        />
      </AfterFirstFrame>
      <ConverterPanels
        source={
          <UnitAmountField
            unitId={fromUnit}
            picker={renderPill('fromUnit', formatText(createUnitName(fromUnit)))}
            amountTexts={amountTexts}
            onEdit={clearSwap}
          />
        }
        targetPicker={renderPill('toUnit', targetName)}
        swapLabel={t('unitConverter.swap')}
        onSwap={swapSides}
      >
        <UnitResult />
        <ResultActions getCopyText={getCopyText} />
      </ConverterPanels>
      <Deferred>
        <UnitTable />
        <RecentPairWriter {...pair} />
      </Deferred>
      {pickerRequest && (
        <UnitPicker
          title={pickerRequest.title}
          listsAllDimensions={pickerRequest.listsAllDimensions}
          selectedId={pair[pickerRequest.side]}
          recentUnits={listRecentUnits(recentPairs)}
          onSelect={(unitId) => setFormValues(selectUnit(pair, pickerRequest.side, unitId, recentPairs))}
          onClose={() => setPickerRequest(undefined)}
        />
      )}
    </>
  );
}

export function UnitConverterScreen(): ReactNode {
  return (
    <CalculatorLayout resultOffset={RESULT_OFFSET}>
      <UnitConverter />
    </CalculatorLayout>
  );
}
