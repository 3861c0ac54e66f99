import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePickerSheet } from '@/components/form/DatePickerSheet';
import { FieldError } from '@/components/form/FieldFrame';
import { AppText } from '@/components/ui/AppText';
import { useCardStyles } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { ValueText } from '@/components/ui/ValueText';
import { SPACING } from '@/constants/tokens';
import { useFormField } from '@/context/calculator-session';
import { useToday } from '@/context/clock';
import { useFormatter } from '@/context/preferences';
import { getFieldText } from '@/lib/calculators/form-values';
import { isValidDate } from '@/lib/dates/calendar-date';
import { formatDate } from '@/lib/dates/format-date';
import { createMessage } from '@/lib/text/display-text';
import { createDateOutput } from '@/lib/text/outputs';

/** The date field at `path` as a card that opens the picker. */
export function DateCard({ path }: { path: string }): ReactNode {
  const { t } = useTranslation();
  const { translate, formatText, locale } = useFormatter();
  const { surface } = useCardStyles();
  const { value, setValue, error } = useFormField(path);
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  const date = getFieldText(value);
  const label = translate(`inputs.${path}`);
  const dateText = isValidDate(date) ? formatDate(date, locale) : t('datePicker.choose');
  const weekday = createDateOutput(date, 'weekday');
  return (
    <>
      <Touchable
        label={`${label}, ${dateText}`}
        onPress={() => setIsOpen(true)}
        style={[surface, styles.card]}
      >
        <View style={styles.header}>
          <AppText variant="label" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <Icon name="calendar-outline" size={18} color="accent" />
        </View>
        <ValueText variant="title" segments={[{ text: dateText, isUnit: false }]} />
        {isValidDate(date) && (
          <AppText variant="caption" color="secondaryText">
            {formatText(date === today ? createMessage('labels.weekdayToday', { weekday }) : weekday)}
          </AppText>
        )}
        {error ? <FieldError text={error} /> : null}
      </Touchable>
      {isOpen && (
        <DatePickerSheet title={label} value={date} onChange={setValue} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingVertical: SPACING.md, paddingHorizontal: 14 },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs },
  label: { flex: 1 },
});
