import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { createDimensionName, createUnitName } from '@/lib/calculators/utility/unit-converter';
import { parseAmount } from '@/lib/calculators/utility/unit-converter-amount';
import { convertAmount } from '@/lib/units/convert';
import { createAmountOutput } from '@/lib/units/equations';
import type { UnitPair } from '@/lib/units/unit-pairs';
import { getDimensionUnits, getUnitDimension, type DimensionId } from '@/lib/units/unit-table';
import { ConversionRow } from './ConversionRow';
import { getUnitPair } from './use-unit-pair';

type RowProps = {
  unitId: UnitPair['toUnit'];
  amountText: string;
  fromUnit: UnitPair['fromUnit'];
  isTarget: boolean;
};

// One component a row lets React interrupt the table between two conversions when the next key arrives.
const UnitRow = memo(function UnitRow({ unitId, amountText, fromUnit, isTarget }: RowProps) {
  const { t } = useTranslation('converters');
  const { formatText, locale } = useFormatter();
  const { setFormValues } = useCalculatorSession();
  const amount = parseAmount(amountText, fromUnit, locale);
  const result = amount.isValid ? convertAmount(amount.value, fromUnit, unitId) : undefined;
  return (
    <ConversionRow
      name={formatText(createUnitName(unitId))}
      value={result?.isValid ? formatText(createAmountOutput(result.value, unitId)) : undefined}
      isTarget={isTarget}
      accessibilityHint={t('unitConverter.makeTarget')}
      onPress={() => setFormValues({ toUnit: unitId })}
    />
  );
});

type DimensionProps = UnitPair & { dimensionId: DimensionId; amountText: string };

const DimensionTable = memo(function DimensionTable({ dimensionId, toUnit, ...props }: DimensionProps) {
  const { formatText } = useFormatter();
  return (
    <>
      <SectionLabel text={formatText(createDimensionName(dimensionId))} />
      <ListCard>
        {getDimensionUnits(dimensionId).map((unitId) => (
          <UnitRow key={unitId} {...props} unitId={unitId} isTarget={unitId === toUnit} />
        ))}
      </ListCard>
    </>
  );
});

/** The amount in every unit of both sides' dimensions. It renders after the result, so it delays no keystroke. */
export function UnitTable(): ReactNode {
  const formValues = useDeferredValue(useSessionState((state) => state.formValues));
  const pair = getUnitPair(formValues);
  const dimensionIds = [...new Set([getUnitDimension(pair.fromUnit), getUnitDimension(pair.toUnit)])];
  return dimensionIds.map((dimensionId) => (
    <DimensionTable
      key={dimensionId}
      {...pair}
      dimensionId={dimensionId}
      amountText={getFieldText(formValues.amount)}
    />
  ));
}
