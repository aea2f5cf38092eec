import { getSeoulDate, getSeoulTime } from '@/lib/domain/dates';
import type { Campaign } from '@/lib/domain/records';
import { getActivityDate } from '@/lib/domain/status';
import { getPlatformListLabel, getStatusLabel } from '@/lib/i18n/labels';

import {
  defineDateColumn,
  defineNumberColumn,
  defineSheet,
  defineTextColumn,
  type SheetContext,
} from './defineSheet';
import type { Sheet } from '../xlsx/sheet';

export function buildCampaignSheet(campaigns: readonly Campaign[], { t }: SheetContext): Sheet {
  return defineSheet(t('excelSheet.campaigns'), campaigns, [
    defineTextColumn(t('excelColumn.title'), 34, (campaign) => campaign.title),
    defineDateColumn(t('excelColumn.activityDate'), getActivityDate),
    defineTextColumn(t('excelColumn.brand'), 20, (campaign) => campaign.brand),
    defineTextColumn(t('excelColumn.agency'), 18, (campaign) => campaign.agency),
    defineTextColumn(t('excelColumn.kind'), 13, (campaign) => t(`kind.${campaign.kind}`)),
    defineTextColumn(t('excelColumn.platform'), 22, (campaign) => getPlatformListLabel(t, campaign)),
    defineTextColumn(t('excelColumn.status'), 13, (campaign) => getStatusLabel(t, campaign, campaign.status)),
    defineNumberColumn(t('excelColumn.fee'), (campaign) => campaign.fee),
    defineNumberColumn(t('excelColumn.manuscriptFee'), (campaign) => campaign.manuscriptFee),
    defineNumberColumn(t('excelColumn.goodsValue'), (campaign) => campaign.goodsValue),
    defineNumberColumn(t('excelColumn.expenseAmount'), (campaign) => campaign.expenseAmount),
    defineDateColumn(t('excelColumn.selectedDate'), (campaign) => campaign.selectedDate),
    defineDateColumn(t('excelColumn.visitWindowStart'), (campaign) => campaign.visitWindowStart),
    defineDateColumn(t('excelColumn.visitWindowEnd'), (campaign) => campaign.visitWindowEnd),
    defineDateColumn(t('excelColumn.visitDate'), ({ visitAt }) => visitAt && getSeoulDate(visitAt)),
    defineTextColumn(t('excelColumn.visitTime'), 14, ({ visitAt, visitAllDay }) =>
      visitAt === null || visitAllDay ? null : getSeoulTime(visitAt),
    ),
    defineDateColumn(t('excelColumn.deadline'), (campaign) => campaign.deadline),
    defineDateColumn(t('excelColumn.publishDate'), (campaign) => campaign.publishDate),
    defineDateColumn(t('campaignField.expectedPaymentDate'), (campaign) => campaign.expectedPaymentDate),
    defineTextColumn(t('excelColumn.postUrl'), 42, (campaign) => campaign.postUrl),
    defineTextColumn(t('excelColumn.contactPhone'), 18, (campaign) => campaign.contactPhone),
    defineTextColumn(t('excelColumn.keywords'), 28, (campaign) => campaign.keywords.join(', ')),
    defineTextColumn(t('excelColumn.notes'), 42, (campaign) => campaign.notes),
    defineTextColumn(t('excelColumn.guideUrl'), 30, (campaign) => campaign.guideUrl),
    defineTextColumn(t('excelColumn.guideText'), 42, (campaign) => campaign.guideText),
  ]);
}
