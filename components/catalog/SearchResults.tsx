import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { StatusCard } from '@/components/ui/StatusCard';
import type { SearchResult } from '@/lib/search/catalog-search';
import { CalculatorRow } from './CalculatorRow';
import { ConversionAnswer } from './ConversionAnswer';

/** The best matches update with the keystroke, and the others in the next frame. */
const IMMEDIATE_ROW_COUNT = 3;
const MAX_ROW_COUNT = 30;
const NO_CALCULATORS: SearchResult['calculators'] = [];

export function SearchResults({ query, result }: { query: string; result: SearchResult }): ReactNode {
  const { t } = useTranslation(['catalog', 'common']);
  const { calculators, conversionInputs } = result;
  const deferredCalculators = useDeferredValue(calculators, NO_CALCULATORS);

  if (conversionInputs) return <ConversionAnswer inputs={conversionInputs} />;
  if (calculators.length === 0) {
    return (
      <StatusCard
        icon="search-outline"
        title={t('common:noMatches', { query })}
        description={t('noMatchHint')}
      />
    );
  }
  const rows = [
    ...calculators.slice(0, IMMEDIATE_ROW_COUNT),
    ...deferredCalculators.slice(IMMEDIATE_ROW_COUNT, MAX_ROW_COUNT),
  ];
  // Keyed by index, a changed row updates its text in place instead of being mounted again.
  return (
    <ListCard testID="search-results">
      {rows.map((calculator, index) => (
        <CalculatorRow key={index} calculator={calculator} />
      ))}
    </ListCard>
  );
}
