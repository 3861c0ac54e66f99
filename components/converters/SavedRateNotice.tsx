import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { useSessionState } from '@/context/calculator-session';
import { useLiveQuery } from '@/context/database';
import { useFormatter } from '@/context/preferences';
import type { CurrencyPair } from '@/lib/currency/find-rate';
import { findResult } from '@/lib/database/saved-results';

/** A reopened result converts at today's rate, so this states the rate that it was saved with when they differ. */
export function SavedRateNotice({ resultId, from, to }: CurrencyPair & { resultId: string }): ReactNode {
  const { t } = useTranslation('converters');
  const { formatText } = useFormatter();
  const result = useLiveQuery(findResult, resultId).data;
  const usesSavedRate = useSessionState(
    ({ evaluation }) =>
      evaluation.status === 'ok' &&
      evaluation.outputs.exchangeRate.value === result?.outputs.exchangeRate?.value,
  );
  const savedRate = result?.outputs.exchangeRate;
  if (!savedRate || usesSavedRate || result.inputs.fromCurrency !== from || result.inputs.toCurrency !== to)
    return null;
  const parameters = { amount: formatText(result.primaryOutput), rate: formatText(savedRate) };
  return <Notice tone="info" text={t('currency.savedRate', parameters)} />;
}
