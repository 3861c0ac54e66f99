import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import type { CategoryId } from '@/constants/categories';
import { usePreferences } from '@/context/preferences';
import { AccentProvider } from '@/context/theme-context';
import { listCategoryCalculators } from '@/lib/calculators/registry';
import { listCalculatorTexts } from '@/lib/search/calculator-search';
import { CalculatorRow } from './CalculatorRow';
import { usePreloadedCalculators } from './use-preloaded-calculators';

export function CategoryScreen({ categoryId }: { categoryId: CategoryId }): ReactNode {
  const { t } = useTranslation();
  const { i18n } = usePreferences();
  const calculators = listCalculatorTexts(i18n).filter((calculator) => calculator.categoryId === categoryId);
  usePreloadedCalculators(
    useMemo(() => listCategoryCalculators(categoryId).map(({ id }) => id), [categoryId]),
  );
  return (
    <AccentProvider accentId={categoryId}>
      <ScreenLayout>
        <StackHeader title={t(`categories.${categoryId}`)} />
        <ScrollContent>
          <ListCard>
            {calculators.map((calculator) => (
              <CalculatorRow key={calculator.id} calculator={calculator} />
            ))}
          </ListCard>
        </ScrollContent>
      </ScreenLayout>
    </AccentProvider>
  );
}
