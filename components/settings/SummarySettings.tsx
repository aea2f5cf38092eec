import { useState, type ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSummaryActions } from '@/hooks/account/useSummaryActions';
import { useActionMenu } from '@/hooks/ui/useActionMenu';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { Account } from '@/lib/api/account';
import { getSeoulDate, getSeoulTime } from '@/lib/domain/dates';
import { formatPhone } from '@/lib/domain/parsers/phone';
import { joinDetails } from '@/lib/i18n/labels';
import type { MessageKey } from '@/lib/i18n/translator';

import { PhoneSheet } from './PhoneSheet';
import { SummaryPreviewSheet } from './SummaryPreviewSheet';

const SEND_TIME = '08:00';

interface SummarySettingsProps {
  account: Account;
  onChange(account: Account): void;
}

function getResultKey({ result, channel }: NonNullable<Account['lastSummary']>): MessageKey {
  if (result === 'sent') return channel === 'push' ? 'summary.sentByPush' : 'summary.sentByMessage';
  return result === 'skipped' ? 'summary.skipped' : 'summary.failed';
}

export function SummarySettings({ account, onChange }: SummarySettingsProps): ReactElement {
  const { t, formatDate, formatTime } = useTranslator();
  const openMenu = useActionMenu();
  const actions = useSummaryActions(account, onChange);
  const [sheet, setSheet] = useState<'phone' | 'phoneThenEnable' | 'preview' | null>(null);
  const { phone, summaryOptIn, summaryConsentAt, lastSummary } = account;

  if (!account.capabilities.messaging) return <Notice severity="info" message={t('summary.unavailable')} />;

  function toggleSummary(isOn: boolean): void {
    if (!isOn) void actions.disableSummary();
    else if (phone === null) setSheet('phoneThenEnable');
    else void actions.enableSummary();
  }

  function openPhoneMenu(): void {
    openMenu([
      { label: t('summary.changePhone'), icon: 'pencil-outline', onPress: () => setSheet('phone') },
      {
        label: t('summary.removePhone'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: actions.removePhone,
      },
    ]);
  }

  function handlePhoneVerified(verifiedAccount: Account): void {
    onChange(verifiedAccount);
    setSheet(null);
    if (sheet === 'phoneThenEnable') void actions.enableSummary();
  }

  const consentDetail = summaryConsentAt
    ? t('summary.consentedAt', {
        date: formatDate(getSeoulDate(summaryConsentAt), 'full'),
        time: formatTime(getSeoulTime(summaryConsentAt)),
      })
    : t('summary.consentTerms');

  return (
    <>
      {!!actions.error && <Notice severity="error" message={actions.error} />}
      <RowsCard>
        <SwitchRow
          icon="weather-sunset-up"
          tone="deadline"
          title={t('summary.toggle')}
          detail={t('summary.toggleDetail')}
          isOn={summaryOptIn}
          onChange={toggleSummary}
        />
        <ValueRow
          label={t('summary.phone')}
          value={phone ? formatPhone(phone) : t('summary.addPhone')}
          hasChevron
          onPress={phone ? openPhoneMenu : () => setSheet('phone')}
        />
        <ChoiceRow
          role="checkbox"
          title={t('summary.consent')}
          detail={consentDetail}
          isChecked={summaryConsentAt !== null}
          onPress={actions.toggleConsent}
        />
        <ValueRow
          label={t('summary.sendTime')}
          value={t('summary.sendTimeValue', { time: formatTime(SEND_TIME) })}
        />
        {lastSummary && (
          <ValueRow
            label={t('summary.lastResult')}
            value={joinDetails(formatDate(lastSummary.date, 'short'), t(getResultKey(lastSummary)))}
            valueColor={lastSummary.result === 'failed' ? 'danger' : 'text'}
          />
        )}
        <ValueRow label={t('summary.preview')} hasChevron onPress={() => setSheet('preview')} />
      </RowsCard>
      {(sheet === 'phone' || sheet === 'phoneThenEnable') && (
        <PhoneSheet onVerified={handlePhoneVerified} onDismiss={() => setSheet(null)} />
      )}
      {sheet === 'preview' && <SummaryPreviewSheet onDismiss={() => setSheet(null)} />}
    </>
  );
}
