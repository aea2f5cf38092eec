import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EventBadge } from '@/components/agenda/EventBadge';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { PickerPopup } from '@/components/ui/form/PickerPopup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/SectionHeading';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useToday } from '@/hooks/data/useToday';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { isEventOverdue, listCampaignEvents, type CampaignEvent } from '@/lib/domain/agenda/events';
import { createCampaignEdit, planFixedDeadline } from '@/lib/domain/campaign/campaignEdits';
import { isAwaitingStep, isVisitPossible } from '@/lib/domain/campaign/campaignSteps';
import { hasPlatformDeadlines, hasSharedDeadline } from '@/lib/domain/campaign/platformPosts';
import { hasDeadlineBeforeVisit } from '@/lib/domain/campaign/scheduleWarnings';
import type { DateString } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';
import { hasVenueVisit } from '@/lib/domain/status';
import {
  formatDeadlineRule,
  formatMissingDeadline,
  formatVisit,
  formatVisitConflicts,
} from '@/lib/i18n/campaignLabels';
import { formatVisitWindow } from '@/lib/i18n/eventLabels';
import { getPlatformListLabel, joinDetails } from '@/lib/i18n/labels';
import { EVENT_ICONS, getEventTone } from '@/lib/theme/eventAppearance';

import { BookingSheet } from './BookingSheet';

type DateFieldName = 'deadline' | 'publishDate' | 'selectedDate';

interface ScheduleRowProps extends ListRowProps {
  campaign: Campaign;
  type: CampaignEvent['type'];
}

/** A row in the colour of its event, with the event's D-day badge. */
function ScheduleRow({ campaign, type, ...rowProps }: ScheduleRowProps): ReactElement {
  const today = useToday();
  const event = listCampaignEvents(useRecords(), campaign).find((candidate) => candidate.type === type);
  return (
    <ListRow
      icon={EVENT_ICONS[type]}
      tone={event?.isOpen ? getEventTone(type, isEventOverdue(event, today)) : 'neutral'}
      trailing={event && !rowProps.trailingControl && <EventBadge event={event} today={today} />}
      hasChevron={!event && !rowProps.trailingControl}
      {...rowProps}
    />
  );
}

function VisitRow({ campaign, onBook }: { campaign: Campaign; onBook(): void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const visitWindow = formatVisitWindow(translator, campaign);
  if (campaign.visitAt !== null) {
    const visit = formatVisit(translator, campaign.visitAt, campaign.visitAllDay);
    return (
      <ScheduleRow
        campaign={campaign}
        type="visit"
        title={t('eventType.visit')}
        detail={[visit, visitWindow].filter(Boolean).join('\n')}
        onPress={onBook}
      />
    );
  }

  const isVisitAhead = isAwaitingStep(campaign.status, 'visited');
  const requestKey = hasVenueVisit(campaign) ? 'campaignDetail.noVisit' : 'campaignDetail.optionalVisit';
  const rowProps: Partial<ListRowProps> = isVisitAhead
    ? { trailingControl: <BookButton onPress={onBook} /> }
    : { onPress: onBook };
  return (
    <ScheduleRow
      campaign={campaign}
      type="visitWindowEnd"
      title={t('eventType.visit')}
      detail={visitWindow ?? t(isVisitAhead ? requestKey : 'campaignDetail.noDate')}
      {...rowProps}
    />
  );
}

function BookButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Button
      variant="secondary"
      isCompact
      label={t('campaignDetail.book')}
      onPress={onPress}
      style={styles.bookButton}
    />
  );
}

/** The campaign's dates. Tapping a row changes its date without the form. */
export function ScheduleSection({ campaign }: { campaign: Campaign }): ReactElement | null {
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const records = useRecords();
  const today = useToday();
  const saveEdits = useSaveEdits();
  const [editedField, setEditedField] = useState<DateFieldName | 'visit' | null>(null);
  const { deadline, publishDate, selectedDate } = campaign;

  const deadlineDetail =
    joinDetails(deadline && formatDate(deadline), formatDeadlineRule(t, campaign)) ||
    formatMissingDeadline(t, campaign);
  const hasVisitRow = isVisitPossible(campaign);
  const hasDeadlineRow = !hasPlatformDeadlines(records, campaign);
  const hasSharedDeadlineRow =
    isAwaitingStep(campaign.status, 'published') && hasSharedDeadline(records, campaign);
  const conflicts =
    isAwaitingStep(campaign.status, 'visited') && formatVisitConflicts(translator, records, campaign);
  if (!hasVisitRow && !hasDeadlineRow && !hasSharedDeadlineRow && !publishDate && !selectedDate) return null;

  function saveDate(field: DateFieldName, date: DateString): void {
    if (date === campaign[field]) return;
    const edits =
      field === 'deadline'
        ? planFixedDeadline(campaign, date)
        : [createCampaignEdit(campaign.id, { [field]: date })];
    void saveEdits(edits, { message: t('campaignDetail.dateChanged'), canUndo: true });
  }

  const platforms = getPlatformListLabel(t, campaign);
  return (
    <Section title={t('campaignDetail.schedule')}>
      <RowsCard>
        {hasVisitRow && <VisitRow campaign={campaign} onBook={() => setEditedField('visit')} />}
        {hasDeadlineRow && (
          <ScheduleRow
            campaign={campaign}
            type="deadline"
            title={
              platforms
                ? t('campaignField.platformDeadline', { platform: platforms })
                : t('eventType.deadline')
            }
            detail={deadlineDetail}
            onPress={() => setEditedField('deadline')}
          />
        )}
        {hasSharedDeadlineRow && (
          <ListRow
            icon={EVENT_ICONS.deadline}
            tone="deadline"
            title={t('campaignDetail.campaignDeadline')}
            detail={deadlineDetail}
            hasChevron
            onPress={() => setEditedField('deadline')}
          />
        )}
        {publishDate && (
          <ScheduleRow
            campaign={campaign}
            type="publication"
            title={t('campaignField.publishDate')}
            detail={formatDate(publishDate)}
            onPress={() => setEditedField('publishDate')}
          />
        )}
        {selectedDate && (
          <ListRow
            icon="party-popper"
            title={t('campaignField.selectedDate')}
            detail={formatDate(selectedDate)}
            hasChevron
            onPress={() => setEditedField('selectedDate')}
          />
        )}
      </RowsCard>
      {conflicts ? <Notice severity="warning" message={conflicts} /> : null}
      {hasDeadlineBeforeVisit(records, campaign) && (
        <Notice severity="warning" message={t('campaignForm.deadlineBeforeVisit')} />
      )}
      {editedField === 'visit' && <BookingSheet campaign={campaign} onDismiss={() => setEditedField(null)} />}
      {editedField !== null && editedField !== 'visit' && (
        <PickerPopup
          title={t(`campaignField.${editedField}`)}
          mode="date"
          initialValue={campaign[editedField] ?? today}
          onConfirm={(date) => saveDate(editedField, date)}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ bookButton: { marginRight: 10 } });
