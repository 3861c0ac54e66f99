import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InputField } from '@/components/calculator/fields/FieldList';
import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { FieldError } from '@/components/form/FieldFrame';
import { PickerPill } from '@/components/form/PickerPill';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SPACING } from '@/constants/tokens';
import { useCalculatorSession, useFormField } from '@/context/calculator-session';
import { useFormatter } from '@/context/preferences';
import { getFieldRows, getFieldText } from '@/lib/calculators/form-values';
import { BUSINESS_CALENDAR_INPUTS } from '@/lib/calculators/utility/business-calendar';
import { isValidDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';

const { weekendDays: WEEKEND_INPUT, holidays: HOLIDAYS_INPUT } = BUSINESS_CALENDAR_INPUTS;

function WeekendRow(): ReactNode {
  const { translate, formatText } = useFormatter();
  const { value, setValue } = useFormField('weekendDays');
  const [isOpen, setIsOpen] = useState(false);
  const label = translate('inputs.weekendDays');
  const selectedId = getFieldText(value);
  const getOptionLabel = (id: string): string => formatText(WEEKEND_INPUT.getOptionLabel(id));
  return (
    <>
      <ListRow
        title={label}
        trailing={
          <PickerPill
            label={label}
            text={getOptionLabel(selectedId)}
            onPress={() => setIsOpen(true)}
            style={styles.pill}
          />
        }
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={WEEKEND_INPUT.options.map((id) => ({ id, label: getOptionLabel(id) }))}
          selectedId={selectedId}
          onSelect={setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function HolidaysRow(): ReactNode {
  const { t } = useTranslation('calculator');
  const { translate, locale } = useFormatter();
  const { value, setValue, error } = useFormField('holidays');
  const [isOpen, setIsOpen] = useState(false);
  const dates = [...new Set(getFieldRows(value).map((row) => getFieldText(row.date)))];
  const setDates = (newDates: string[]): void =>
    setValue([...new Set(newDates)].sort().map((date) => ({ date })));

  function renderHoliday(date: string): ReactNode {
    const title = isValidDate(date) ? formatDate(date, locale) : t('errors.dateDoesNotExist');
    return (
      <Button
        key={date}
        variant="tinted"
        trailingIcon="close"
        text={title}
        label={t('form.removeRow', { title })}
        onPress={() => setDates(dates.filter((otherDate) => otherDate !== date))}
      />
    );
  }

  return (
    <>
      <ListRow
        title={translate('inputs.holidays')}
        subtitle={translate('hints.holidays')}
        trailing={
          <IconButton
            icon="add-circle-outline"
            variant="plain"
            color="accent"
            label={translate('rows.holidays.add')}
            disabled={dates.length >= HOLIDAYS_INPUT.maxRowCount}
            onPress={() => setIsOpen(true)}
            style={styles.addButton}
          />
        }
      />
      {dates.length > 0 && <View style={styles.holidays}>{dates.map(renderHoliday)}</View>}
      {error ? <FieldError text={error} /> : null}
      {isOpen && (
        <DatePickerSheet
          title={translate('rows.holidays.add')}
          value={dates.at(-1) ?? ''}
          onChange={(date) => setDates([...dates, date])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Which days count: the end date, the weekend and holidays. */
export function CountingOptions(): ReactNode {
  const { inputs } = useCalculatorSession();
  return (
    <ListCard>
      <View style={styles.toggle}>
        <InputField path="includeEndDate" input={inputs.includeEndDate} />
      </View>
      <WeekendRow />
      <HolidaysRow />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingVertical: SPACING.xs },
  pill: { marginVertical: -6, maxWidth: '60%' },
  addButton: { marginVertical: -6, marginRight: -SPACING.sm },
  holidays: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingBottom: SPACING.md },
});
