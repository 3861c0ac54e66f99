import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { useToday } from '@/context/clock';
import { usePreferences } from '@/context/preferences';
import { addDays, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';

type Props = { date: CalendarDate; onChange: (date: CalendarDate) => void };

/** Chooses today, yesterday or any earlier day. */
export function DayChips({ date, onChange }: Props): ReactNode {
  const { t } = useTranslation(['tracks', 'common']);
  const { locale } = usePreferences();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const isOtherDay = date !== today && date !== yesterday;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <ChipGroup>
      <Chip label={t('common:today')} isSelected={date === today} onPress={() => onChange(today)} />
      <Chip
        label={t('common:yesterday')}
        isSelected={date === yesterday}
        onPress={() => onChange(yesterday)}
      />
      <Chip
        label={isOtherDay ? formatDate(date, locale) : t('entry.otherDay')}
        isSelected={isOtherDay}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet
          title={t('entry.chooseDay')}
          value={date}
          maxDate={today}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ChipGroup>
  );
}
