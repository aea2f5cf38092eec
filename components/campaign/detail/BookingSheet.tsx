import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { DateField, TimeField } from '@/components/ui/form/PickerField';
import { Sheet } from '@/components/ui/layout/Sheet';
import { Notice } from '@/components/ui/Notice';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useToday } from '@/hooks/data/useToday';
import { useOpenLink } from '@/hooks/ui/useOpenLink';
import { useTranslator } from '@/hooks/ui/useTranslator';
import {
  createVisit,
  getRelativeDeadline,
  planBooking,
  splitVisit,
} from '@/lib/domain/campaign/campaignEdits';
import { listPlatformDeadlines } from '@/lib/domain/campaign/platformPosts';
import { isDeadlineBeforeVisit, isOutsideVisitWindow } from '@/lib/domain/campaign/scheduleWarnings';
import type { DateString } from '@/lib/domain/dates';
import { getTelUrl } from '@/lib/domain/parsers/phone';
import type { Campaign } from '@/lib/domain/records';
import { formatVisitConflicts } from '@/lib/i18n/campaignLabels';
import { listVisitShortcuts } from '@/lib/i18n/dateShortcuts';
import { formatVisitWindow } from '@/lib/i18n/eventLabels';

import { ButtonRow } from '../ButtonRow';

export function BookingSheet({
  campaign,
  onDismiss,
}: {
  campaign: Campaign;
  onDismiss(): void;
}): ReactElement {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const records = useRecords();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const openLink = useOpenLink();
  const [date, setDate] = useState(splitVisit(campaign).visitDate);
  const [time, setTime] = useState(splitVisit(campaign).visitTime);

  const relativeDeadline = getRelativeDeadline(date, campaign.deadlineOffsetDays);
  const deadline = relativeDeadline ?? campaign.deadline;
  const deadlines =
    campaign.platforms.length === 0
      ? [{ deadline }]
      : listPlatformDeadlines(records, { ...campaign, deadline });
  const hasEarlierDeadline = deadlines.some((entry) => isDeadlineBeforeVisit(entry.deadline, date));
  const { visitWindowStart, contactPhone } = campaign;

  async function saveBooking(visitDate: DateString): Promise<void> {
    const message = relativeDeadline
      ? t('campaignDetail.bookedWithDeadline', { date: formatDate(relativeDeadline, 'short') })
      : t('campaignDetail.booked');
    if (await saveEdits(planBooking(campaign, visitDate, time), { message, canUndo: true })) onDismiss();
  }

  return (
    <Sheet
      title={t(campaign.visitAt === null ? 'campaignDetail.bookVisit' : 'campaignDetail.rebookVisit')}
      message={formatVisitWindow(translator, campaign) ?? undefined}
      onDismiss={onDismiss}
      footer={
        <ButtonRow
          secondary={
            contactPhone && (
              <Button
                variant="secondary"
                icon="phone-outline"
                label={t('campaignDetail.call')}
                onPress={() => openLink(getTelUrl(contactPhone))}
              />
            )
          }
        >
          <Button
            label={t('common.save')}
            isDisabled={date === null}
            onPress={() => date && saveBooking(date)}
          />
        </ButtonRow>
      }
    >
      <RowsCard>
        <DateField
          label={t('campaignField.visitDate')}
          labelTone="visit"
          value={date}
          onChange={setDate}
          initialValue={visitWindowStart && visitWindowStart > today ? visitWindowStart : today}
          shortcuts={listVisitShortcuts(t, today).filter(
            ({ value }) => !isOutsideVisitWindow(campaign, value),
          )}
          warning={isOutsideVisitWindow(campaign, date) ? t('campaignDetail.outsideWindow') : undefined}
          isRequired
        />
        <TimeField
          label={t('campaignField.visitTime')}
          labelTone="visit"
          value={time}
          onChange={setTime}
          placeholder={t('campaignForm.allDay')}
          warning={formatVisitConflicts(translator, records, { id: campaign.id, ...createVisit(date, time) })}
        />
      </RowsCard>
      {relativeDeadline && (
        <Notice
          severity="info"
          icon="calendar-check-outline"
          message={t('stepper.resultingDeadline', { date: formatDate(relativeDeadline) })}
        />
      )}
      {hasEarlierDeadline && <Notice severity="warning" message={t('campaignForm.deadlineBeforeVisit')} />}
    </Sheet>
  );
}
