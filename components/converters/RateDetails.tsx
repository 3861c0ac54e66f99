import { router } from 'expo-router';
import { memo, useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { openRateEditor } from '@/components/exchange-rates/open-rate-editor';
import { RateAge, useRateAge } from '@/components/exchange-rates/RateAge';
import { useKeypad } from '@/components/keypad/keypad-controller';
import { AppText } from '@/components/ui/AppText';
import { ListCard, useCardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession, useSessionState } from '@/context/calculator-session';
import { useCurrencyRates, useFormatter } from '@/context/preferences';
import { createCurrencyOutput, currencyAmountInput } from '@/lib/calculators/utility/currency';
import { getFieldText } from '@/lib/calculators/form-values';
import { formatCurrencyLabel } from '@/lib/currency/describe-rate';
import {
  findRate,
  listRatedCurrencies,
  type CurrencyPair,
  type CurrencyRate,
} from '@/lib/currency/find-rate';
import { ConversionRow } from './ConversionRow';

/** The age of the row in use, which it opens for editing. */
function RateStatus({ row }: { row: CurrencyRate }): ReactNode {
  const { t } = useTranslation('converters');
  const { closeKeypad } = useKeypad();
  const { surface } = useCardStyles();
  const { ageText, staleText } = useRateAge(row);
  const action = t('currency.updateRate', { from: row.from, to: row.to });
  return (
    <Touchable
      label={[staleText, ageText, action].filter(Boolean).join(', ')}
      style={[surface, styles.status]}
      onPress={() => {
        closeKeypad();
        openRateEditor(row);
      }}
    >
      <Icon name="time-outline" size={18} color={staleText ? 'warning' : 'secondaryText'} />
      <View style={styles.age}>
        <RateAge row={row} />
      </View>
      <AppText variant="strong" color="accent">
        {t('currency.update')}
      </AppText>
    </Touchable>
  );
}

const OtherCurrencies = memo(function OtherCurrencies({
  from,
  to,
  amountText,
}: CurrencyPair & { amountText: string }) {
  const { t } = useTranslation('converters');
  const formatter = useFormatter();
  const { setFormValues } = useCalculatorSession();
  const { closeKeypad } = useKeypad();
  const rates = useCurrencyRates();
  const amount = currencyAmountInput.parse(amountText, formatter.locale);

  function renderCurrency(code: string): ReactNode {
    const resolvedRate = findRate(rates, from, code);
    if (code === to || !resolvedRate?.row) return null;
    const converted = amount.isValid
      ? createCurrencyOutput(resolvedRate.convert(amount.value), code)
      : undefined;
    return (
      <ConversionRow
        key={code}
        name={formatCurrencyLabel(code, formatter)}
        detail={<RateAge row={resolvedRate.row} />}
        value={converted && formatter.formatText(converted)}
        accessibilityHint={t('currency.makeTarget')}
        onPress={() => setFormValues({ toCurrency: code })}
      />
    );
  }

  return (
    <ListCard>
      {listRatedCurrencies(rates).map(renderCurrency)}
      <ListRow
        icon="list-outline"
        title={t('table.title')}
        onPress={() => {
          closeKeypad();
          router.push('/exchange-rates');
        }}
      />
    </ListCard>
  );
});

/** The rate's age, the amount in every other currency that has a rate, and the link to the rate table. */
export function RateDetails({ from, to }: CurrencyPair): ReactNode {
  const row = findRate(useCurrencyRates(), from, to)?.row;
  return (
    <>
      {row && <RateStatus row={row} />}
      <DeferredOtherCurrencies from={from} to={to} />
    </>
  );
}

function DeferredOtherCurrencies(pair: CurrencyPair): ReactNode {
  const amountText = useDeferredValue(useSessionState((state) => getFieldText(state.formValues.amount)));
  return <OtherCurrencies {...pair} amountText={amountText} />;
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  age: { flex: 1 },
});
