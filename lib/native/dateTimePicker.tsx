import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, DateTimePickerProps } from '@/lib/dependencies';
import { MAX_DATE, MIN_DATE } from '@/lib/domain/limits';

/**
 * The picker runs in UTC on wall-clock values, so neither the device's zone nor a historical
 * offset of Asia/Seoul can shift the chosen date or time.
 */
function getPickerOptions({ mode, value, onChange }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: new Date(MIN_DATE),
    maximumDate: new Date(MAX_DATE),
    onValueChange: (_event: unknown, date: Date) => {
      const dateTime = date.toISOString();
      onChange(mode === 'date' ? dateTime.slice(0, 10) : dateTime.slice(11, 16));
    },
  };
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const display = props.mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      {...getPickerOptions(props)}
      display={display}
      locale={props.language}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Uses the imperative API, because the component reopens its dialog whenever a callback prop changes. */
function AndroidPicker(props: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({ ...getPickerOptions(props), onDismiss: props.onDismiss }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(props.mode);
  }, [props.mode]);
  return null;
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Component: IosPicker }
    : { presentation: 'dialog', Component: AndroidPicker };
