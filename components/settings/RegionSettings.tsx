import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import type { CategoryId } from '@/constants/categories';
import type { IconName } from '@/constants/icons';
import { LANGUAGE_CODES, LANGUAGES } from '@/constants/languages';
import { useToday } from '@/context/clock';
import { useMutationRunner } from '@/context/database';
import { useCurrencyRates, useFormatter, usePreferences } from '@/context/preferences';
import { AccentProvider } from '@/context/theme-context';
import { CURRENCY_CODES } from '@/lib/currency/currency-codes';
import { isRateStale } from '@/lib/currency/find-rate';
import { updateSettings } from '@/lib/database/settings';

const MEASUREMENT_SYSTEMS = ['metric', 'us'] as const;

type PickerRowProps<Id extends string> = {
  title: string;
  icon: IconName;
  accentId: CategoryId;
  value: string;
  selectedId: Id;
  getOptions: () => SheetOption<Id>[];
  onSelect: (id: Id) => void;
};

function PickerRow<Id extends string>({
  icon,
  accentId,
  value,
  getOptions,
  ...sheetProps
}: PickerRowProps<Id>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <AccentProvider accentId={accentId}>
        <ListRow title={sheetProps.title} icon={icon} value={value} onPress={() => setIsOpen(true)} />
      </AccentProvider>
      {isOpen && <OptionSheet {...sheetProps} options={getOptions()} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ExchangeRatesRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { formatText } = useFormatter();
  const rates = useCurrencyRates();
  const today = useToday();
  const staleCount = rates.filter((rate) => isRateStale(rate, today)).length;
  const totalText =
    rates.length > 0 ? formatText({ type: 'number', value: String(rates.length) }) : t('noRates');
  return (
    <AccentProvider accentId="home">
      <ListRow
        title={t('exchangeRates')}
        icon="swap-horizontal-outline"
        value={staleCount > 0 ? t('staleRateCount', { total: rates.length, count: staleCount }) : totalText}
        onPress={() => router.push('/exchange-rates')}
      />
    </AccentProvider>
  );
}

export function RegionSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const { translate } = useFormatter();
  const { settings, measurementSystem, currencyCode } = usePreferences();
  const runMutation = useMutationRunner();
  const languageOptions = [
    { id: 'system' as const, label: t('systemLanguage') },
    ...LANGUAGE_CODES.map((id) => ({ id, label: LANGUAGES[id].nativeName })),
  ];
  return (
    <ListCard>
      <PickerRow
        title={t('language')}
        icon="language-outline"
        accentId="travel"
        value={languageOptions.find(({ id }) => id === settings.language)?.label ?? t('systemLanguage')}
        selectedId={settings.language}
        getOptions={() => languageOptions}
        onSelect={(language) => runMutation(updateSettings, { language })}
      />
      <PickerRow
        title={t('units')}
        icon="resize-outline"
        accentId="math"
        value={t(`measurementSystems.${measurementSystem}`)}
        selectedId={measurementSystem}
        getOptions={() => MEASUREMENT_SYSTEMS.map((id) => ({ id, label: t(`measurementSystems.${id}`) }))}
        onSelect={(id) => runMutation(updateSettings, { measurementSystem: id })}
      />
      <PickerRow
        title={t('currency')}
        icon="cash-outline"
        accentId="finance"
        value={currencyCode}
        selectedId={currencyCode}
        getOptions={() =>
          [...new Set([currencyCode, ...CURRENCY_CODES])].map((id) => ({
            id,
            label: translate(`currencies:${id}`),
            value: id,
          }))
        }
        onSelect={(id) => runMutation(updateSettings, { currencyCode: id })}
      />
      <ExchangeRatesRow />
    </ListCard>
  );
}
