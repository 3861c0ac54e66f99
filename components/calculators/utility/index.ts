import type { CategoryComponents } from '@/components/calculator/category-components';
import { CurrencyScreen } from '@/components/converters/CurrencyScreen';
import { UnitConverterScreen } from '@/components/converters/UnitConverterScreen';
import type { UtilityDiagram } from '@/lib/calculators/utility/diagrams';
import { DateDifferenceScreen } from './date-difference/DateDifferenceScreen';
import { BaseTableView } from './number-base/BaseTableView';
import { NumberBaseScreen } from './number-base/NumberBaseScreen';
import { WordEditorView } from './number-base/WordEditorView';

export const UTILITY_COMPONENTS: CategoryComponents<UtilityDiagram> = {
  screens: {
    'unit-converter': () => UnitConverterScreen,
    currency: () => CurrencyScreen,
    'date-difference': () => DateDifferenceScreen,
    'number-base': () => NumberBaseScreen,
  },
  diagrams: { baseTable: () => BaseTableView, wordEditor: () => WordEditorView },
};
