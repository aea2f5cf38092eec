import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { TextField } from '@/components/ui/form/TextField';
import { useRequest } from '@/hooks/data/useRequest';
import { useSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { findOneTimeCode } from '@/lib/domain/parsers/oneTimeCode';
import { SPACING } from '@/lib/theme/metrics';
import { TYPOGRAPHY } from '@/lib/theme/typography';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntryProps {
  submitLabel: string;
  verifyCode(code: string): Promise<unknown>;
  resendCode(): Promise<unknown>;
  changeRecipient: { label: string; onPress(): void };
}

/** Takes a one-time code and submits it as soon as six digits are present. */
export function CodeEntry({
  submitLabel,
  verifyCode,
  resendCode,
  changeRecipient,
}: CodeEntryProps): ReactElement {
  const { t } = useTranslator();
  const showSnackbar = useSnackbar();
  const request = useRequest();
  const [text, setText] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [resendDelay, setResendDelay] = useState(RESEND_DELAY_SECONDS);

  useEffect(() => {
    if (resendDelay === 0) return;
    const timer = setTimeout(() => setResendDelay(resendDelay - 1), 1000);
    return () => clearTimeout(timer);
  }, [resendDelay]);

  function submitText(value: string): void {
    const code = findOneTimeCode(value);
    setIsIncomplete(code === null);
    if (code !== null) void request.runRequest(() => verifyCode(code));
  }

  function changeText(value: string): void {
    setText(value);
    setIsIncomplete(false);
    request.clearError();
    const code = findOneTimeCode(value);
    if (code !== null && code !== findOneTimeCode(text)) submitText(value);
  }

  async function requestNewCode(): Promise<void> {
    if (!(await request.runRequest(resendCode))) return;
    setText('');
    setResendDelay(RESEND_DELAY_SECONDS);
    showSnackbar(t('signIn.resent'));
  }

  return (
    <>
      <RowsCard>
        <TextField
          label={t('signIn.code')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => submitText(text)}
          error={isIncomplete ? t('signIn.codeIncomplete') : request.error}
          placeholder="––––––"
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          style={styles.code}
        />
      </RowsCard>
      <Button label={submitLabel} isLoading={request.isPending} onPress={() => submitText(text)} />
      <View style={styles.links}>
        <Button variant="text" isCompact {...changeRecipient} />
        <Button
          variant="text"
          isCompact
          label={resendDelay > 0 ? t('signIn.resendIn', { count: resendDelay }) : t('signIn.resend')}
          isDisabled={resendDelay > 0}
          onPress={requestNewCode}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: TYPOGRAPHY.display.fontFamily,
    fontSize: TYPOGRAPHY.display.fontSize,
    letterSpacing: 8,
    minHeight: 56,
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.sm },
});
