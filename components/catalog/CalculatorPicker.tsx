import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { usePreferences } from '@/context/preferences';
import { listCalculatorTexts } from '@/lib/search/calculator-search';
import { CalculatorIcon } from './CalculatorIcon';

type Props = {
  title: string;
  selectedId?: string;
  onSelect: (calculatorId: string) => void;
  onClose: () => void;
};

/** A searchable sheet of all calculators, grouped by category. */
export function CalculatorPicker(props: Props): ReactNode {
  const { t } = useTranslation();
  const { i18n } = usePreferences();
  const options = listCalculatorTexts(i18n).map(({ id, categoryId, name, keywords }) => ({
    id,
    label: name,
    keywords,
    group: t(`categories.${categoryId}`),
    leading: <CalculatorIcon calculatorId={id} size={32} />,
  }));
  return <OptionSheet {...props} options={options} />;
}
