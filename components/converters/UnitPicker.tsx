import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { useFormatter } from '@/context/preferences';
import { useAsyncValue } from '@/context/use-async-value';
import { createDimensionName, createUnitName } from '@/lib/calculators/utility/unit-converter';
import { loadTranslations } from '@/lib/i18n/load-translations';
import { createUnitSymbol } from '@/lib/text/display-text';
import type { UnitTexts } from '@/lib/units/match-unit-text';
import { NAME_ALIASES, SYMBOL_ALIASES } from '@/lib/units/unit-aliases';
import {
  DIMENSION_IDS,
  getCompatibleDimensions,
  getDimensionUnits,
  getUnitDimension,
  type ConverterUnitId,
} from '@/lib/units/unit-table';

type Props = {
  title: string;
  selectedId: ConverterUnitId;
  /** Newest first. */
  recentUnits: ConverterUnitId[];
  /** Lists every dimension, not only those that convert with `selectedId`. The search always covers all. */
  listsAllDimensions: boolean;
  onSelect: (unitId: ConverterUnitId) => void;
  onClose: () => void;
};

const MAX_RECENT_UNIT_COUNT = 4;

async function loadEnglishUnitTexts(): Promise<UnitTexts> {
  return (await loadTranslations('en')).units as UnitTexts;
}

/** The id adds the English singular, such as "foot". */
function listKeywords(unitId: ConverterUnitId, englishTexts: UnitTexts | undefined): string {
  const aliases = [SYMBOL_ALIASES[unitId] ?? [], NAME_ALIASES[unitId] ?? []].flat();
  return [englishTexts?.symbols[unitId], englishTexts?.names[unitId], unitId, ...aliases].join(' ');
}

export function UnitPicker({ recentUnits, listsAllDimensions, ...props }: Props): ReactNode {
  const { t } = useTranslation('converters');
  const { formatText } = useFormatter();
  const englishTexts = useAsyncValue(loadEnglishUnitTexts).value;
  const dimensionId = getUnitDimension(props.selectedId);

  // The current dimension comes first, so that it also wins among equally good search matches.
  const searchOptions = useMemo(
    () =>
      [...new Set([...getCompatibleDimensions(dimensionId), ...DIMENSION_IDS])].flatMap((id) => {
        const dimensionName = formatText(createDimensionName(id));
        return getDimensionUnits(id).map((unitId): SheetOption<ConverterUnitId> => ({
          id: unitId,
          label: formatText(createUnitName(unitId)),
          value: formatText(createUnitSymbol(unitId)),
          detail: dimensionName,
          keywords: listKeywords(unitId, englishTexts),
        }));
      }),
    [dimensionId, englishTexts, formatText],
  );

  const listedDimensions = listsAllDimensions ? DIMENSION_IDS : getCompatibleDimensions(dimensionId);
  const unitOptions = searchOptions
    .filter((option) => listedDimensions.includes(getUnitDimension(option.id)))
    .map(({ detail, ...option }) => ({ ...option, group: detail }));
  const recentOptions = recentUnits
    .flatMap((unitId) => unitOptions.filter((option) => option.id === unitId))
    .slice(0, MAX_RECENT_UNIT_COUNT)
    .map((option) => ({ ...option, group: t('unitConverter.recent') }));

  return (
    <OptionSheet
      {...props}
      options={[...recentOptions, ...unitOptions]}
      searchOptions={searchOptions}
      focusesSearch={listsAllDimensions}
    />
  );
}
