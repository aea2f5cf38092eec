import { useState, type ReactElement } from 'react';

import { CodeEntry } from '@/components/signIn/CodeEntry';
import { RecipientEntry } from '@/components/signIn/RecipientEntry';
import { Sheet } from '@/components/ui/layout/Sheet';
import { useServices } from '@/hooks/data/useServices';
import { useSnackbar } from '@/hooks/ui/useSnackbar';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { requestPhoneCode, verifyPhoneCode, type Account } from '@/lib/api/account';
import { formatPhone, parseMobilePhone } from '@/lib/domain/parsers/phone';

interface PhoneSheetProps {
  onVerified(account: Account): void;
  onDismiss(): void;
}

export function PhoneSheet({ onVerified, onDismiss }: PhoneSheetProps): ReactElement {
  const { t, language } = useTranslator();
  const { api } = useServices();
  const showSnackbar = useSnackbar();
  const [phone, setPhone] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string): Promise<void> {
    await requestPhoneCode(api, recipient, language);
    setPhone(recipient);
    setIsCodeSent(true);
  }

  async function verifyCode(code: string): Promise<void> {
    onVerified(await verifyPhoneCode(api, phone, code));
    showSnackbar(t('summary.phoneVerified'));
  }

  return (
    <Sheet
      title={t('summary.phone')}
      message={
        isCodeSent ? t('summary.phoneCodeSent', { phone: formatPhone(phone) }) : t('summary.phoneIntro')
      }
      onDismiss={onDismiss}
    >
      {isCodeSent ? (
        <CodeEntry
          submitLabel={t('common.confirm')}
          verifyCode={verifyCode}
          resendCode={() => sendCode(phone)}
          changeRecipient={{ label: t('summary.changePhone'), onPress: () => setIsCodeSent(false) }}
        />
      ) : (
        <RecipientEntry
          label={t('summary.phone')}
          initialText={formatPhone(phone)}
          parseRecipient={parseMobilePhone}
          sendCode={sendCode}
          placeholder="010-0000-0000"
          autoFocus
          autoComplete="tel"
          keyboardType="phone-pad"
        />
      )}
    </Sheet>
  );
}
