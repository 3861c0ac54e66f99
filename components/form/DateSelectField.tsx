import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/context/preferences';
import { isValidDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { estimateTextWidth } from '@/lib/text/text-width';
import { DatePickerSheet, type DatePickerProps } from './DatePickerSheet';
import type { FieldTexts } from './FieldFrame';
import { SelectField } from './SelectField';

type Props = FieldTexts & Omit<DatePickerProps, 'title' | 'onClose'>;

/** What fits a half-width field, in ems. */
const MAX_DATE_WIDTH = 6.8;

function formatCompactDate(date: string, locale: string): string {
  const text = formatDate(date, locale);
  return estimateTextWidth(text) <= MAX_DATE_WIDTH ? text : formatDate(date, locale, 'numeric');
}

export function DateSelectField({ value, onChange, isClearable, maxDate, ...texts }: Props): ReactNode {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const hasDate = isValidDate(value);
  return (
    <>
      <SelectField
        {...texts}
        icon="calendar-outline"
        valueText={hasDate ? formatCompactDate(value, locale) : t('datePicker.choose')}
        detail={hasDate ? formatDate(value, locale, 'weekday') : undefined}
        isPlaceholder={!hasDate}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={texts.label}
          value={value}
          isClearable={isClearable}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
