import {
  UPDATABLE_FIELDS,
  type NoticeChanges,
  type UpdatableField,
} from '@/lib/domain/aiImport/matchingCampaign';
import { getSeoulDate, getSeoulTime } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';
import { hasVenueVisit } from '@/lib/domain/status';

import type { Translator } from './translator';

export interface ChangeDescription {
  field: UpdatableField;
  label: string;
  /** Empty when the campaign had no value. */
  previous: string;
  next: string;
}

function getLabel({ t }: Translator, campaign: Campaign, field: UpdatableField): string {
  if (field === 'visitAt') return t('campaignField.visitDate');
  if (field !== 'deadlineOffsetDays') return t(`campaignField.${field}`);
  return t(hasVenueVisit(campaign) ? 'campaignField.offsetAfterVisit' : 'campaignField.offsetAfterDelivery');
}

function formatValue(translator: Translator, campaign: Campaign, field: UpdatableField): string {
  const { t, formatAmount, formatDate, formatTime } = translator;
  const value = campaign[field];
  if (value === null) return '';
  if (typeof value === 'number') {
    if (field === 'deadlineOffsetDays') return t('aiImport.dayCount', { count: value });
    return value === 0 ? '' : formatAmount(value);
  }
  if (field !== 'visitAt') return formatDate(value, 'short');
  const date = formatDate(getSeoulDate(value), 'short');
  return campaign.visitAllDay ? date : `${date} ${formatTime(getSeoulTime(value))}`;
}

export function describeNoticeChanges(
  translator: Translator,
  campaign: Campaign,
  changes: NoticeChanges,
): ChangeDescription[] {
  const updated = { ...campaign, ...changes };
  return UPDATABLE_FIELDS.filter((field) => field in changes && changes[field] !== null).map((field) => ({
    field,
    label: getLabel(translator, updated, field),
    previous: formatValue(translator, campaign, field),
    next: formatValue(translator, updated, field),
  }));
}
