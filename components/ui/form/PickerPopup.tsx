import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/hooks/data/useServices';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { SPACING } from '@/lib/theme/metrics';

import { Button } from '../Button';
import { Card } from '../Card';
import { Sheet } from '../layout/Sheet';

interface PickerPopupProps {
  title: string;
  mode: 'date' | 'time';
  /** `yyyy-mm-dd` or `HH:mm`, according to `mode`. */
  initialValue: string;
  onConfirm(value: string): void;
  /** Also called after a confirmation. */
  onDismiss(): void;
}

/** The platform's date or time picker, shown for as long as it is mounted. */
export function PickerPopup({
  title,
  mode,
  initialValue,
  onConfirm,
  onDismiss,
}: PickerPopupProps): ReactElement {
  const { presentation, Component: Picker } = useServices().dependencies.dateTimePicker;
  const { t, language } = useTranslator();
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, language, onDismiss };

  function confirmValue(confirmedValue: string): void {
    onDismiss();
    onConfirm(confirmedValue);
  }

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={confirmValue} />;
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label={t('common.confirm')} onPress={() => confirmValue(value)} />}
    >
      <Card style={styles.card}>
        <Picker {...pickerProps} onChange={setValue} />
      </Card>
    </Sheet>
  );
}

// The iOS picker is 320 points wide, which the default padding would not leave on a 375-point screen.
const styles = StyleSheet.create({ card: { paddingHorizontal: SPACING.sm } });
