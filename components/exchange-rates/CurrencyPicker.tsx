import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { useCurrencyRates, useFormatter } from '@/context/preferences';
import { CURRENCY_CODES } from '@/lib/currency/currency-codes';
import { formatCurrencyLabel } from '@/lib/currency/describe-rate';
import { listRatedCurrencies } from '@/lib/currency/find-rate';

type Props = {
  title: string;
  selectedId: string;
  /** Listed before the currencies. */
  leadingOptions?: SheetOption[];
  onSelect: (id: string) => void;
  onClose: () => void;
};

/** Lists the codes of the rate table, the user's own included, before the other ISO 4217 codes. */
export function CurrencyPicker({ leadingOptions = [], ...props }: Props): ReactNode {
  const { t } = useTranslation('converters');
  const formatter = useFormatter();
  const ratedCodes = listRatedCurrencies(useCurrencyRates());
  const ratedGroup = t('currency.withRate');
  const otherGroup = t('currency.allCurrencies');
  const options = [...new Set([...ratedCodes, ...CURRENCY_CODES])].map((code) => ({
    id: code,
    label: formatCurrencyLabel(code, formatter),
    group: ratedCodes.includes(code) ? ratedGroup : otherGroup,
  }));
  return <OptionSheet {...props} options={[...leadingOptions, ...options]} />;
}
