import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { DateString, TimeString } from '@/lib/domain/dates';
import { SPACING } from '@/lib/theme/metrics';

import { Chip, ChipGroup } from '../Chip';
import { IconButton } from '../IconButton';
import type { Option } from '../PillSelector';
import { ValueRow, type ValueRowProps } from '../ValueRow';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { PickerPopup } from './PickerPopup';

const DEFAULT_TIME = '14:00';

interface FieldProps<Value> extends FieldMessageProps, Pick<ValueRowProps, 'label' | 'labelTone'> {
  value: Value | null;
  onChange(value: Value | null): void;
  /** The value at which the picker opens while the field is empty. */
  initialValue?: Value;
  /** Chips shown while the field is empty. */
  shortcuts?: readonly Option<Value>[];
  /** Shown while the field is empty: text, or an element such as a badge. */
  placeholder?: string | ReactElement;
  /** Hides the clear button. */
  isRequired?: boolean;
}

interface PickerFieldProps extends FieldProps<string> {
  mode: 'date' | 'time';
  initialValue: string;
  formatValue(value: string): string;
}

function PickerField({
  mode,
  label,
  labelTone,
  value,
  onChange,
  initialValue,
  formatValue,
  shortcuts = [],
  placeholder,
  isRequired,
  ...messages
}: PickerFieldProps): ReactElement {
  const { t } = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isClearable = value !== null && !isRequired;
  const emptyProps: Partial<ValueRowProps> =
    typeof placeholder === 'object'
      ? { trailing: placeholder }
      : { value: placeholder ?? t('shell.choose'), valueColor: 'mutedText', hasChevron: true };

  return (
    <View>
      <View style={styles.row}>
        <View style={[styles.value, isClearable && styles.beforeClearButton]}>
          <ValueRow
            label={label}
            labelTone={labelTone}
            onPress={() => setIsPickerOpen(true)}
            {...(value === null ? emptyProps : { value: formatValue(value), hasChevron: isRequired })}
          />
        </View>
        {isClearable && (
          <IconButton
            icon="close-circle"
            color="mutedText"
            label={t('shell.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {value === null && shortcuts.length > 0 && (
        <View style={styles.shortcuts}>
          <ChipGroup>
            {shortcuts.map((shortcut) => (
              <Chip
                key={shortcut.label}
                label={shortcut.label}
                accessibilityLabel={`${label}: ${shortcut.label}`}
                onPress={() => onChange(shortcut.value)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <FieldMessage {...messages} />
      {isPickerOpen && (
        <PickerPopup
          title={label}
          mode={mode}
          initialValue={value ?? initialValue}
          onConfirm={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

export function DateField(props: FieldProps<DateString>): ReactElement {
  const { formatDate } = useTranslator();
  const today = useToday();
  const formatValue = (date: DateString): string =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'full');
  return (
    <PickerField
      {...props}
      mode="date"
      initialValue={props.initialValue ?? today}
      formatValue={formatValue}
    />
  );
}

export function TimeField(props: FieldProps<TimeString>): ReactElement {
  const { formatTime } = useTranslator();
  return (
    <PickerField
      {...props}
      mode="time"
      initialValue={props.initialValue ?? DEFAULT_TIME}
      formatValue={formatTime}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  beforeClearButton: { marginRight: -SPACING.lg },
  shortcuts: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm, marginTop: -SPACING.xs },
});
