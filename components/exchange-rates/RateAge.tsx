import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useToday } from '@/context/clock';
import { getRateAgeDays, isRateStale, type CurrencyRate } from '@/lib/currency/find-rate';

/** Returns "Set 3 days ago", and the "Stale" mark when the rate has it. */
export function useRateAge(row: CurrencyRate): { ageText: string; staleText?: string } {
  const { t } = useTranslation('converters');
  const today = useToday();
  const ageDays = getRateAgeDays(row, today);
  if (ageDays <= 1) return { ageText: t(ageDays === 0 ? 'age.today' : 'age.yesterday') };
  return {
    ageText: t('age.daysAgo', { count: ageDays }),
    staleText: isRateStale(row, today) ? t('age.stale') : undefined,
  };
}

export function RateAge({ row }: { row: CurrencyRate }): ReactNode {
  const { ageText, staleText } = useRateAge(row);
  return (
    <AppText variant="label" color="secondaryText">
      {staleText ? (
        <>
          <AppText variant="label" color="warning">
            {staleText}
          </AppText>
          {' · '}
        </>
      ) : null}
      {ageText}
    </AppText>
  );
}
