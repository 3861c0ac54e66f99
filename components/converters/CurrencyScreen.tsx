import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalculatorLayout } from '@/components/calculator/CalculatorLayout';
import { useInputField } from '@/components/calculator/fields/field-props';
import { ResultActions } from '@/components/calculator/ResultActions';
import { useResultTexts } from '@/components/calculator/use-result-texts';
import { CurrencyPicker } from '@/components/exchange-rates/CurrencyPicker';
import { PickerPill } from '@/components/form/PickerPill';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { Deferred } from '@/components/ui/Deferred';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useCurrencyRates, useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { currencyAmountInput } from '@/lib/calculators/utility/currency';
import { describeInverseRate, describeRate, formatCurrencyLabel } from '@/lib/currency/describe-rate';
import { findRate, type CurrencyPair } from '@/lib/currency/find-rate';
import { AmountCard } from './AmountCard';
import { ConverterPanels, ConverterResult } from './ConverterPanels';
import { RateDetails } from './RateDetails';
import { SavedRateNotice } from './SavedRateNotice';
import { useIsShortScreen } from './use-is-short-screen';

type Side = 'fromCurrency' | 'toCurrency';

const RESULT_OFFSET = 214;

function CurrencyAmountField({ picker }: { picker: ReactNode }): ReactNode {
  const { value, setValue, texts } = useInputField({ path: 'amount', input: currencyAmountInput });
  const { label, echo, error } = texts;
  // The keypad would hide the prompt to add the rate.
  const isShortScreen = useIsShortScreen();
  const isRateMissing = useSessionState((state) => state.evaluation.status === 'missingRate');
  return (
    <AmountCard
      label={label}
      echo={echo}
      error={error}
      picker={picker}
      autoFocus={!isRateMissing && !isShortScreen}
      value={getFieldText(value)}
      onChangeText={setValue}
    />
  );
}

/** The rate stays in view while the amount is invalid. */
function CurrencyResult({ from, to }: CurrencyPair): ReactNode {
  const { formatText } = useFormatter();
  const { segments, summary = '' } = useResultTexts();
  const rates = useCurrencyRates();
  const forward = findRate(rates, from, to);
  const lines = forward?.row
    ? [describeRate, describeInverseRate].map((describe) =>
        formatText(describe({ from, to, rate: forward.rate })),
      )
    : [summary];
  return <ConverterResult segments={segments} lines={lines} />;
}

function CurrencyConverter(): ReactNode {
  const { t } = useTranslation('converters');
  const formatter = useFormatter();
  const { setFormValues } = useCalculatorSession();
  const { closeKeypad } = useKeypad();
  const { resultId } = useLocalSearchParams<{ resultId?: string }>();
  const from = useSessionState((state) => getFieldText(state.formValues.fromCurrency));
  const to = useSessionState((state) => getFieldText(state.formValues.toCurrency));
  const [pickerSide, setPickerSide] = useState<Side>();
  const codes = { fromCurrency: from, toCurrency: to };

  function renderPill(side: Side): ReactNode {
    return (
      <PickerPill
        label={formatter.translate(`inputs.${side}`)}
        text={formatCurrencyLabel(codes[side], formatter)}
        isOnGradient={side === 'toCurrency'}
        onPress={() => {
          closeKeypad();
          setPickerSide(side);
        }}
      />
    );
  }

  return (
    <>
      <ConverterPanels
        source={<CurrencyAmountField picker={renderPill('fromCurrency')} />}
        targetPicker={renderPill('toCurrency')}
        swapLabel={t('currency.swap')}
        onSwap={() => setFormValues({ fromCurrency: to, toCurrency: from })}
      >
        <CurrencyResult from={from} to={to} />
        <ResultActions />
      </ConverterPanels>
      <Deferred>
        {resultId ? <SavedRateNotice resultId={resultId} from={from} to={to} /> : null}
        <RateDetails from={from} to={to} />
      </Deferred>
      {pickerSide && (
        <CurrencyPicker
          title={formatter.translate(`inputs.${pickerSide}`)}
          selectedId={codes[pickerSide]}
          onSelect={(code) => setFormValues({ [pickerSide]: code })}
          onClose={() => setPickerSide(undefined)}
        />
      )}
    </>
  );
}

export function CurrencyScreen(): ReactNode {
  return (
    <CalculatorLayout resultOffset={RESULT_OFFSET}>
      <CurrencyConverter />
    </CalculatorLayout>
  );
}
