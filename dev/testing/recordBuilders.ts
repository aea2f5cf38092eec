import { DEFAULT_FIELDS } from '@/lib/domain/defaults';
import { getPlatformPostId } from '@/lib/domain/recordIds';
import type {
  Campaign,
  Entity,
  EntityRecord,
  PlatformPost,
  RecordSet,
  Settings,
  Settlement,
  WeddingCategory,
  WeddingItem,
} from '@/lib/domain/records';

const CREATED_AT = '2027-06-01T00:00:00.000Z';
let idCounter = 0;

function createMetadata(): { id: string; updatedAt: number } {
  idCounter += 1;
  return {
    id: `00000000-0000-4000-8000-${String(idCounter).padStart(12, '0')}`,
    updatedAt: Date.parse(CREATED_AT),
  };
}

export function buildCampaign(overrides: Partial<Campaign> = {}): Campaign {
  return {
    ...createMetadata(),
    ...DEFAULT_FIELDS.campaign,
    title: '캠페인',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildPlatformPost(
  overrides: Partial<PlatformPost> & Pick<PlatformPost, 'campaignId' | 'platform'>,
): PlatformPost {
  const id = getPlatformPostId(overrides.campaignId, overrides.platform);
  return { ...createMetadata(), ...DEFAULT_FIELDS.platformPost, id, ...overrides };
}

export function buildSettlement(overrides: Partial<Settlement> & Pick<Settlement, 'campaignId'>): Settlement {
  const status = overrides.paidDate ? 'paid' : 'pending';
  return { ...createMetadata(), ...DEFAULT_FIELDS.settlement, status, ...overrides };
}

export function buildWeddingCategory(overrides: Partial<WeddingCategory> = {}): WeddingCategory {
  return { ...createMetadata(), ...DEFAULT_FIELDS.weddingCategory, name: '신혼여행', ...overrides };
}

export function buildWeddingItem(
  overrides: Partial<WeddingItem> & Pick<WeddingItem, 'categoryId'>,
): WeddingItem {
  return { ...createMetadata(), ...DEFAULT_FIELDS.weddingItem, title: '준비 항목', ...overrides };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createMetadata(), ...DEFAULT_FIELDS.settings, ...overrides };
}

function indexById<T extends { id: string }>(records: readonly T[] = []): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function buildRecordSet(lists: { [E in Entity]?: readonly EntityRecord<E>[] } = {}): RecordSet {
  return {
    campaign: indexById(lists.campaign),
    platformPost: indexById(lists.platformPost),
    settlement: indexById(lists.settlement),
    weddingCategory: indexById(lists.weddingCategory),
    weddingItem: indexById(lists.weddingItem),
    settings: indexById(lists.settings),
  };
}
