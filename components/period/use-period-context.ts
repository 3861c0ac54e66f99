import { useToday } from '@/context/clock';
import { useFormatter } from '@/context/preferences';
import type { PeriodContext } from '@/lib/period/period-history';

export function usePeriodContext(): PeriodContext {
  const { locale, currencyCode } = useFormatter();
  return { today: useToday(), locale, currencyCode };
}
