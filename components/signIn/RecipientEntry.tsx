import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { TextField, type TextFieldProps } from '@/components/ui/form/TextField';
import { useRequest } from '@/hooks/data/useRequest';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { ParseResult } from '@/lib/domain/parsers/parseResult';

interface RecipientEntryProps extends Omit<TextFieldProps, 'value'> {
  initialText: string;
  parseRecipient(text: string): ParseResult<string>;
  sendCode(recipient: string): Promise<unknown>;
}

/** Takes the e-mail address or phone number to which a one-time code is sent. */
export function RecipientEntry({
  initialText,
  parseRecipient,
  sendCode,
  ...fieldProps
}: RecipientEntryProps): ReactElement {
  const { t } = useTranslator();
  const request = useRequest();
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const recipient = parseRecipient(text);

  function submitRecipient(): void {
    setIsSubmitted(true);
    if (recipient.isValid) void request.runRequest(() => sendCode(recipient.value));
  }

  return (
    <>
      <RowsCard>
        <TextField
          {...fieldProps}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitRecipient}
          error={isSubmitted && !recipient.isValid ? t(recipient.error) : request.error}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
      </RowsCard>
      <Button label={t('signIn.sendCode')} isLoading={request.isPending} onPress={submitRecipient} />
    </>
  );
}
