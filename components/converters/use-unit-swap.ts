import { useState } from 'react';
import { useCalculatorSession } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import {
  getShownAmount,
  shortenRestoredAmount,
  swapUnits,
  type AmountTexts,
  type UnitSwap,
} from '@/lib/calculators/utility/unit-converter-swap';
import { getUnitPair } from './use-unit-pair';

type SwapControls = {
  /** Present until the user types. */
  amountTexts?: AmountTexts;
  swapSides: () => void;
  /** Call it on every edit: from then on, the field's text is the amount. */
  clearSwap: () => void;
};

export function useUnitSwap(): SwapControls {
  const { locale } = useFormatter();
  const { store, setFormValues } = useCalculatorSession();
  const getAmount = (): string => getFieldText(store.getState().formValues.amount);
  const [amountTexts, setAmountTexts] = useState(() => shortenRestoredAmount(getAmount(), locale));
  const [lastSwap, setLastSwap] = useState<UnitSwap>();

  return {
    amountTexts,
    swapSides() {
      const amount = getAmount();
      const pair = getUnitPair(store.getState().formValues);
      const swap = swapUnits(
        { ...pair, amount, shownAmount: getShownAmount(amount, amountTexts) },
        lastSwap,
        locale,
      );
      setLastSwap(swap);
      setAmountTexts(swap.after);
      setFormValues({ amount: swap.after.amount, fromUnit: swap.after.fromUnit, toUnit: swap.after.toUnit });
    },
    clearSwap() {
      setLastSwap(undefined);
      setAmountTexts(undefined);
    },
  };
}
