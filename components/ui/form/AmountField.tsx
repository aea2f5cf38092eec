import type { ReactElement } from 'react';

import { useTranslator } from '@/hooks/ui/useTranslator';
import { parseAmount } from '@/lib/domain/parsers/amount';
import { formatNumber } from '@/lib/i18n/formatters';

import { Text } from '../Text';
import { TextField, type TextFieldProps } from './TextField';

const PLAIN_NUMBER = /^[\d,]+$/;

/**
 * Holds the amount as text. Leaving the field rewrites a valid amount with separators, so pasted
 * text such as "3만 5천원" shows how it was read. The text is never changed while the field has focus.
 */
export function AmountField({ onBlur, ...props }: TextFieldProps): ReactElement {
  const { t } = useTranslator();
  return (
    <TextField
      layout="inline"
      keyboardType="number-pad"
      placeholder="0"
      trailing={
        (props.value === '' || PLAIN_NUMBER.test(props.value)) && (
          <Text color="mutedText">{t('shell.currencyUnit')}</Text>
        )
      }
      {...props}
      onBlur={(event) => {
        const amount = parseAmount(props.value);
        if (amount.isValid && props.value.trim() !== '') props.onChangeText?.(formatNumber(amount.value));
        onBlur?.(event);
      }}
    />
  );
}
