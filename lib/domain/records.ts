import type { DateString, Instant } from './dates';

export const CAMPAIGN_KINDS = ['trial', 'product', 'visit', 'article'] as const;
export const PLATFORMS = ['blog', 'instagram', 'youtube', 'other'] as const;
/** The statuses that the stepper moves through, in order. */
export const CAMPAIGN_STEPS = ['applied', 'selected', 'visited', 'written', 'published', 'settled'] as const;
export const CAMPAIGN_STATUSES = [...CAMPAIGN_STEPS, 'cancelled'] as const;
export const SETTLEMENT_TYPES = ['fee', 'reimbursement'] as const;
export const WITHHOLDING_TYPES = ['none', 'business2Percent', 'business3Percent', 'otherIncome'] as const;
export const REMINDER_LEAD_HOURS = [1, 3, 24, 48, 72] as const;
export const LANGUAGES = ['ko', 'en'] as const;

export type CampaignKind = (typeof CAMPAIGN_KINDS)[number];
export type Platform = (typeof PLATFORMS)[number];
export type CampaignStep = (typeof CAMPAIGN_STEPS)[number];
export type CampaignStatus = (typeof CAMPAIGN_STATUSES)[number];
export type CampaignSource = 'manual' | 'ai_paste' | 'ai_share';
export type SettlementType = (typeof SETTLEMENT_TYPES)[number];
/** The stored status. "Overdue" is derived from `expectedDate` and is never stored. */
export type SettlementStatus = 'pending' | 'invoiced' | 'paid';
export type WithholdingType = (typeof WITHHOLDING_TYPES)[number];
export type ReminderLeadHours = (typeof REMINDER_LEAD_HOURS)[number];
export type Language = (typeof LANGUAGES)[number];

export interface CampaignFields {
  title: string;
  brand: string | null;
  agency: string | null;
  kind: CampaignKind;
  platforms: Platform[];
  otherPlatformName: string | null;
  status: CampaignStatus;
  selectedDate: DateString | null;
  /** Midnight in Seoul when `visitAllDay` is true. */
  visitAt: Instant | null;
  visitAllDay: boolean;
  visitWindowStart: DateString | null;
  visitWindowEnd: DateString | null;
  deadline: DateString | null;
  /** Days from the visit or the delivery to the deadline. */
  deadlineOffsetDays: number | null;
  publishDate: DateString | null;
  expectedPaymentDate: DateString | null;
  postUrl: string | null;
  fee: number;
  manuscriptFee: number;
  goodsValue: number;
  expenseAmount: number;
  notes: string | null;
  contactPhone: string | null;
  guideUrl: string | null;
  guideText: string | null;
  keywords: string[];
  source: CampaignSource;
  weddingItemId: string | null;
  createdAt: Instant;
}

/** Per-platform values. A null `deadline` or `postUrl` means the campaign's own value. */
export interface PlatformPostFields {
  campaignId: string;
  platform: Platform;
  deadline: DateString | null;
  postUrl: string | null;
  completedDate: DateString | null;
}

export interface SettlementFields {
  campaignId: string;
  type: SettlementType;
  /** Gross amount in won, before withholding. */
  amount: number;
  expectedDate: DateString | null;
  paidDate: DateString | null;
  status: SettlementStatus;
  withholdingType: WithholdingType;
  /** The amount actually received, when the user has entered it. */
  netAmount: number | null;
  /** Read-only: true when the id is `getAutomaticSettlementId(campaignId)`. */
  isAutomatic: boolean;
}

export interface WeddingCategoryFields {
  /** Null for a default category that has not been renamed; its name follows the app's language. */
  name: string | null;
  order: number;
  isDefault: boolean;
}

export interface WeddingItemFields {
  categoryId: string;
  title: string;
  dueDate: DateString | null;
  budget: number | null;
  actualCost: number | null;
  done: boolean;
  order: number;
}

/** The id of the single settings record is the user id. */
export interface SettingsFields {
  reminderLeadHours: ReminderLeadHours;
  /** Null follows the device's language. */
  language: Language | null;
  weddingDate: DateString | null;
}

export interface FieldsByEntity {
  campaign: CampaignFields;
  platformPost: PlatformPostFields;
  settlement: SettlementFields;
  weddingCategory: WeddingCategoryFields;
  weddingItem: WeddingItemFields;
  settings: SettingsFields;
}

export type Entity = keyof FieldsByEntity;

export type EntityRecord<E extends Entity> = FieldsByEntity[E] & {
  id: string;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
};

export type Campaign = EntityRecord<'campaign'>;
export type PlatformPost = EntityRecord<'platformPost'>;
export type Settlement = EntityRecord<'settlement'>;
export type WeddingCategory = EntityRecord<'weddingCategory'>;
export type WeddingItem = EntityRecord<'weddingItem'>;
export type Settings = EntityRecord<'settings'>;

/**
 * The live records of one user, by id. Records and maps are immutable: an edit replaces only the
 * records and maps that it changes, so their identity is a valid cache key.
 */
export type RecordSet = { readonly [E in Entity]: ReadonlyMap<string, EntityRecord<E>> };

/** One change requested by the user. An upsert carries only the fields that change. */
export type Edit = {
  [E in Entity]:
    | { entity: E; id: string; operation: 'upsert'; fields: Partial<FieldsByEntity[E]> }
    | { entity: E; id: string; operation: 'delete' };
}[Entity];
