import { useState, type ReactElement } from 'react';

import { RowsCard } from '@/components/ui/Card';
import { OptionSheet } from '@/components/ui/layout/OptionSheet';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionHeading';
import { ValueRow } from '@/components/ui/ValueRow';
import { useSaveSettings } from '@/hooks/data/useSaveSettings';
import { useServices } from '@/hooks/data/useServices';
import { useSettings } from '@/hooks/data/useSettings';
import { useNotificationPermission } from '@/hooks/reminders/useNotificationPermission';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { REMINDER_LEAD_HOURS, type ReminderLeadHours } from '@/lib/domain/records';
import type { Translate } from '@/lib/i18n/translator';

function formatLeadTime(t: Translate, hours: ReminderLeadHours): string {
  return hours < 24
    ? t('reminders.leadHours', { count: hours })
    : t('reminders.leadDays', { count: hours / 24 });
}

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslator();
  const { links } = useServices().dependencies;
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'denied') {
    const action = { label: t('reminders.openSystemSettings'), onPress: () => links.openSystemSettings() };
    return (
      <Notice severity="warning" icon="bell-off-outline" message={t('reminders.denied')} action={action} />
    );
  }
  if (permission === 'undetermined') {
    const action = { label: t('reminders.enable'), onPress: requestPermission };
    return <Notice severity="info" icon="bell-outline" message={t('reminders.notEnabled')} action={action} />;
  }
  return null;
}

export function ReminderSettings(): ReactElement {
  const { t } = useTranslator();
  const { reminderLeadHours } = useSettings();
  const saveSettings = useSaveSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section title={t('reminders.title')}>
      <PermissionNotice />
      <RowsCard>
        <ValueRow
          label={t('reminders.leadTime')}
          value={formatLeadTime(t, reminderLeadHours)}
          hasChevron
          onPress={() => setIsSheetOpen(true)}
        />
      </RowsCard>
      {isSheetOpen && (
        <OptionSheet
          title={t('reminders.leadTime')}
          message={t('reminders.explanation')}
          options={REMINDER_LEAD_HOURS.map((hours) => ({ value: hours, label: formatLeadTime(t, hours) }))}
          value={reminderLeadHours}
          onChange={(hours) => saveSettings({ reminderLeadHours: hours })}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
