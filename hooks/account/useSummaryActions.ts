import { useRequest } from '@/hooks/data/useRequest';
import { useServices } from '@/hooks/data/useServices';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { deletePhone, putSummaryPreferences, type Account } from '@/lib/api/account';

export interface SummaryActions {
  error: string | undefined;
  /** Asks for consent first when none has been given. */
  enableSummary(): Promise<void>;
  disableSummary(): Promise<void>;
  /** Withdrawing consent also turns the summary off. */
  toggleConsent(): Promise<void>;
  removePhone(): Promise<void>;
}

export function useSummaryActions(account: Account, onChange: (account: Account) => void): SummaryActions {
  const { api } = useServices();
  const { t, language } = useTranslator();
  const confirm = useConfirm();
  const { error, runRequest } = useRequest();
  const hasConsent = account.summaryConsentAt !== null;

  async function saveSettings(settings: { optIn: boolean; hasConsent: boolean }): Promise<void> {
    await runRequest(async () => onChange(await putSummaryPreferences(api, { ...settings, language })));
  }

  return {
    error,
    async enableSummary() {
      const isAgreed =
        hasConsent ||
        (await confirm({
          title: t('summary.consentTitle'),
          message: t('summary.consentTerms'),
          confirmLabel: t('summary.agree'),
        }));
      if (isAgreed) await saveSettings({ optIn: true, hasConsent: true });
    },
    disableSummary: () => saveSettings({ optIn: false, hasConsent }),
    toggleConsent: () => saveSettings({ optIn: false, hasConsent: !hasConsent }),
    async removePhone() {
      const isConfirmed = await confirm({
        title: t('summary.removePhoneTitle'),
        message: t('summary.removePhoneMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) await runRequest(async () => onChange(await deletePhone(api)));
    },
  };
}
