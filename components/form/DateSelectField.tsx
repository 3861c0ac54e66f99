import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/context/preferences';
import { isValidDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { DatePickerSheet, type DatePickerProps } from './DatePickerSheet';
import type { FieldTexts } from './FieldFrame';
import { SelectField } from './SelectField';

type Props = FieldTexts & Omit<DatePickerProps, 'title' | 'onClose'>;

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
        valueText={hasDate ? formatDate(value, locale) : t('datePicker.choose')}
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
