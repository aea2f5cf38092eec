import { randomUUID } from 'node:crypto';

import { buildDelete, buildUpsert } from '@/dev/testing/editBuilders';
import { addDays, toInstant } from '@/lib/domain/dates';
import {
  getAutomaticSettlementId,
  getDefaultWeddingCategoryId,
  getPlatformPostId,
} from '@/lib/domain/recordIds';
import { CAMPAIGN_STATUSES, type Campaign, type Edit, type RecordSet } from '@/lib/domain/records';

import type { Random } from './random';

/** Few records make conflicts frequent. */
const MAX_RECORDS_PER_ENTITY = 3;

/** Generates user actions on the records that a device shows. Every edit changes a visible value. */
export class ActionGenerator {
  private valueCount = 0;

  constructor(
    private readonly random: Random,
    private readonly userId: string,
  ) {}

  generateAction(records: RecordSet): Edit[] {
    const campaign = this.random.pickValue(records.campaign.values());
    const roll = this.random.nextInteger(100);
    if (!campaign || (roll < 10 && records.campaign.size < MAX_RECORDS_PER_ENTITY))
      return this.createCampaign();
    if (roll < 50) return this.editCampaign(records, campaign);
    if (roll < 54) return [buildDelete('campaign', campaign.id)];
    if (roll < 72) return this.editSettlement(records, campaign);
    if (roll < 78) return this.editPlatformPost(campaign);
    if (roll < 97) return this.editWedding(records);
    return [buildUpsert('settings', this.userId, { weddingDate: this.createDate() })];
  }

  /** Values are unique, so that a final value identifies the edit that wrote it. */
  private createNumber(): number {
    return ++this.valueCount;
  }

  private createText(): string {
    return `값 ${this.createNumber()}`;
  }

  private createDate(): string {
    return addDays('2027-01-01', this.createNumber());
  }

  private createCampaign(): Edit[] {
    const id = randomUUID();
    const edits = [buildUpsert('campaign', id, { title: this.createText(), fee: this.createNumber() })];
    return this.random.nextBoolean() ? edits : [...edits, this.createSettlement(id)];
  }

  private createSettlement(campaignId: string): Edit {
    const fields = { campaignId, amount: this.createNumber() };
    const isFee = this.random.nextBoolean(25);
    return buildUpsert('settlement', randomUUID(), isFee ? fields : { ...fields, type: 'reimbursement' });
  }

  private editCampaign(records: RecordSet, campaign: Campaign): Edit[] {
    const statuses = [...CAMPAIGN_STATUSES, 'published', 'published', 'published'] as const;
    const status = this.random.pickValue(statuses.filter((value) => value !== campaign.status));
    const itemIds = [null, ...records.weddingItem.keys()].filter((id) => id !== campaign.weddingItemId);
    const fields = this.random.pickValue([
      { title: this.createText() },
      { notes: this.createText(), fee: this.createNumber() },
      { status },
      { status },
      { visitAt: toInstant(this.createDate()), visitAllDay: this.random.nextBoolean() },
      itemIds.length > 0 ? { weddingItemId: this.random.pickValue(itemIds) } : { fee: this.createNumber() },
    ]);
    return [buildUpsert('campaign', campaign.id, fields ?? {})];
  }

  private editSettlement(records: RecordSet, { id: campaignId }: Campaign): Edit[] {
    const settlements = [...records.settlement.values()].filter((entry) => entry.campaignId === campaignId);
    const settlement = this.random.pickValue(settlements);
    if (!settlement) {
      const fields = { campaignId, paidDate: this.createDate() };
      const advancePayment = buildUpsert('settlement', getAutomaticSettlementId(campaignId), fields);
      return [this.random.nextBoolean() ? advancePayment : this.createSettlement(campaignId)];
    }
    if (!settlement.isAutomatic && this.random.nextBoolean(20))
      return [buildDelete('settlement', settlement.id)];
    const fields = this.random.nextBoolean()
      ? { amount: this.createNumber() }
      : { paidDate: settlement.paidDate === null ? this.createDate() : null };
    return [buildUpsert('settlement', settlement.id, { campaignId, ...fields })];
  }

  private editPlatformPost({ id: campaignId }: Campaign): Edit[] {
    const fields = this.random.nextBoolean()
      ? { deadline: this.createDate() }
      : { completedDate: this.createDate() };
    const id = getPlatformPostId(campaignId, 'blog');
    return [buildUpsert('platformPost', id, { campaignId, platform: 'blog', ...fields })];
  }

  private editWedding(records: RecordSet): Edit[] {
    const category = this.random.pickValue(records.weddingCategory.values());
    const item = this.random.pickValue(records.weddingItem.values());
    const roll = this.random.nextInteger(100);
    if (!category || roll < 10) {
      const name = this.createText();
      return this.random.nextBoolean()
        ? [buildUpsert('weddingCategory', getDefaultWeddingCategoryId('hall'), { name, isDefault: true })]
        : [buildUpsert('weddingCategory', randomUUID(), { name })];
    }
    if (roll < 20) return [buildDelete('weddingCategory', category.id)];
    if (roll < 30) return [buildUpsert('weddingCategory', category.id, { order: this.createNumber() })];
    if (!item || (roll < 50 && records.weddingItem.size < MAX_RECORDS_PER_ENTITY)) {
      return [
        buildUpsert('weddingItem', randomUUID(), { categoryId: category.id, title: this.createText() }),
      ];
    }
    if (roll < 60) return [buildDelete('weddingItem', item.id)];
    const fields =
      item.categoryId === category.id ? { budget: this.createNumber() } : { categoryId: category.id };
    return [buildUpsert('weddingItem', item.id, fields)];
  }
}
