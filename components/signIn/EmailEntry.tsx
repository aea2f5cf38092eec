import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { Text } from '@/components/ui/Text';
import { useRequest } from '@/hooks/useRequest';
import { useTranslator } from '@/hooks/useTranslator';
import { parseEmail } from '@/lib/domain/parsers/email';

interface EmailEntryProps {
  initialEmail: string;
  sendCode(email: string): Promise<unknown>;
}

export function EmailEntry({ initialEmail, sendCode }: EmailEntryProps): ReactElement {
  const { t } = useTranslator();
  const request = useRequest();
  const [text, setText] = useState(initialEmail);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = parseEmail(text);

  function submitEmail(): void {
    setIsSubmitted(true);
    if (email.isValid) void request.runRequest(() => sendCode(email.value));
  }

  return (
    <>
      <RowsCard>
        <TextField
          label={t('signIn.email')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitEmail}
          error={isSubmitted && !email.isValid ? t(email.error) : request.error}
          placeholder="name@example.com"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          keyboardType="email-address"
          returnKeyType="send"
        />
      </RowsCard>
      <Button label={t('signIn.sendCode')} isLoading={request.isPending} onPress={submitEmail} />
      <Text variant="caption" color="mutedText" align="center">
        {t('signIn.emailHint')}
      </Text>
    </>
  );
}
