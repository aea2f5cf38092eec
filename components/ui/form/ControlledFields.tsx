/**
 * react-hook-form adapters for the fields. An error message must be a `MessageKey`. Each adapter
 * registers a focus target, so that a failed submit brings the first invalid field into view.
 */
import { useImperativeHandle, useRef, type ComponentProps, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslator } from '@/hooks/ui/useTranslator';
import type { MessageKey } from '@/lib/i18n/translator';

import { AmountField } from './AmountField';
import { DateField, TimeField } from './PickerField';
import { TextField, type TextFieldProps } from './TextField';
import { useScrollIntoView } from '../layout/useScrollIntoView';

interface ControlProps<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

type TextProps<Values extends FieldValues, Output> = ControlProps<Values, Output, string> &
  Omit<TextFieldProps, 'value' | 'error' | 'ref'>;

type PickerProps<Values extends FieldValues, Output> = ControlProps<Values, Output, string | null> &
  Omit<ComponentProps<typeof DateField>, 'value' | 'error' | 'onChange'> & {
    /** Called after the form has the new value. */
    onChange?(value: string | null): void;
  };

function useField<Values extends FieldValues, Output, Value>(props: ControlProps<Values, Output, Value>) {
  const { t } = useTranslator();
  const { field, fieldState } = useController(props);
  const messageKey = fieldState.error?.message as MessageKey | undefined;
  return { ...field, value: field.value as Value, error: messageKey && t(messageKey) };
}

function useTextProps<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextProps<Values, Output>): TextFieldProps {
  const { ref, value, error, onChange, onBlur } = useField<Values, Output, string>({ control, name });
  return {
    ...props,
    ref,
    value,
    error,
    onChangeText(text) {
      onChange(text);
      props.onChangeText?.(text);
    },
    onBlur(event) {
      onBlur();
      props.onBlur?.(event);
    },
  };
}

export function ControlledTextField<Values extends FieldValues, Output>(
  props: TextProps<Values, Output>,
): ReactElement {
  return <TextField {...useTextProps(props)} />;
}

export function ControlledAmountField<Values extends FieldValues, Output>(
  props: TextProps<Values, Output>,
): ReactElement {
  return <AmountField {...useTextProps(props)} />;
}

function ControlledPicker<Values extends FieldValues, Output>({
  Field,
  control,
  name,
  ...props
}: PickerProps<Values, Output> & { Field: typeof DateField }): ReactElement {
  const { ref, value, error, onChange, onBlur } = useField<Values, Output, string | null>({ control, name });
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollIntoView(viewRef.current) }));

  function changeValue(newValue: string | null): void {
    onChange(newValue);
    // Closing the picker is this field's blur.
    onBlur();
    props.onChange?.(newValue);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Field {...props} value={value} error={error} onChange={changeValue} />
    </View>
  );
}

export function ControlledDateField<Values extends FieldValues, Output>(
  props: PickerProps<Values, Output>,
): ReactElement {
  return <ControlledPicker {...props} Field={DateField} />;
}

export function ControlledTimeField<Values extends FieldValues, Output>(
  props: PickerProps<Values, Output>,
): ReactElement {
  return <ControlledPicker {...props} Field={TimeField} />;
}
