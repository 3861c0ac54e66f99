import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayCircle, MonthGrid } from '@/components/charts/MonthGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useToday } from '@/context/clock';
import { usePreferences } from '@/context/preferences';
import { addMonths, isValidDate, MAX_DATE, MIN_DATE, type CalendarDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { parseTypedDate } from '@/lib/dates/parse-typed-date';
import { TextField } from './TextField';

export type DatePickerProps = {
  title: string;
  /** YYYY-MM-DD, or '' for none. */
  value: string;
  isClearable?: boolean;
  maxDate?: CalendarDate;
  onChange: (date: string) => void;
  onClose: () => void;
};

const MONTH_STEPS = [
  { monthCount: -12, icon: 'play-back', labelKey: 'datePicker.previousYear' },
  { monthCount: -1, icon: 'chevron-back', labelKey: 'datePicker.previousMonth' },
  { monthCount: 1, icon: 'chevron-forward', labelKey: 'datePicker.nextMonth' },
  { monthCount: 12, icon: 'play-forward', labelKey: 'datePicker.nextYear' },
] as const;

/** A date is typed in the locale's order, picked from a month, or set to today. */
export function DatePickerSheet(props: DatePickerProps): ReactNode {
  const { title, value, isClearable, maxDate = MAX_DATE, onChange, onClose } = props;
  const { t } = useTranslation(['common', 'calculator']);
  const { locale } = usePreferences();
  const today = useToday();
  const [monthDate, setMonthDate] = useState(isValidDate(value) ? value : today);
  const [typedText, setTypedText] = useState('');
  const [error, setError] = useState<string>();
  const typed = parseTypedDate(typedText, locale);
  const selectedDate = typed.isValid ? typed.date : value;
  const example = formatDate(`${today.slice(0, 4)}-12-24`, locale, 'numeric');

  function selectDate(date: string): void {
    onClose();
    onChange(date);
  }

  function changeTypedText(text: string): void {
    const parsed = parseTypedDate(text, locale);
    setTypedText(text);
    setError(undefined);
    if (parsed.isValid) setMonthDate(parsed.date);
  }

  function submitTypedText(): void {
    if (!typed.isValid) setError(t(`calculator:errors.${typed.reason}`, { example }));
    else if (typed.date <= maxDate) selectDate(typed.date);
    else
      setError(
        t('calculator:errors.dateRange', {
          min: formatDate(MIN_DATE, locale),
          max: formatDate(maxDate, locale),
        }),
      );
  }

  const stepButtons = MONTH_STEPS.map(({ monthCount, icon, labelKey }) => (
    <IconButton
      key={icon}
      icon={icon}
      variant="plain"
      label={t(labelKey)}
      disabled={!isValidDate(addMonths(monthDate, monthCount))}
      onPress={() => setMonthDate(addMonths(monthDate, monthCount))}
    />
  ));

  return (
    <Sheet title={title} onClose={onClose} size="full">
      <ScrollContent style={styles.body}>
        <TextField
          label={t('datePicker.typeDate')}
          isCode
          keyboardType="numbers-and-punctuation"
          placeholder={example}
          value={typedText}
          error={error}
          echo={typed.isValid ? formatDate(typed.date, locale, 'full') : undefined}
          onChangeText={changeTypedText}
          onSubmitEditing={submitTypedText}
          trailing={typedText !== '' && <Button variant="text" label={t('done')} onPress={submitTypedText} />}
        />
        <ChipGroup>
          <Chip label={t('today')} onPress={() => selectDate(today)} />
          {isClearable && value !== '' && (
            <Chip label={t('datePicker.clear')} onPress={() => selectDate('')} />
          )}
        </ChipGroup>
        <View style={styles.monthHeader}>
          {stepButtons.slice(0, 2)}
          <AppText role="heading" variant="section" style={styles.monthTitle}>
            {formatDate(monthDate, locale, 'monthYear')}
          </AppText>
          {stepButtons.slice(2)}
        </View>
        <MonthGrid
          monthDate={monthDate}
          renderDay={(date) => (
            <Touchable
              label={formatDate(date, locale, 'full')}
              aria-selected={date === selectedDate}
              disabled={date > maxDate}
              onPress={() => selectDate(date)}
              style={styles.day}
            >
              <DayCircle date={date} isSelected={date === selectedDate} isToday={date === today} />
            </Touchable>
          )}
        />
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { marginHorizontal: -SPACING.lg },
  monthHeader: { flexDirection: 'row', alignItems: 'center' },
  monthTitle: { flex: 1, textAlign: 'center' },
  day: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
