import { v5 as createUuidV5 } from 'uuid';

import type { Platform } from './records';

/** Records that two devices could both create have deterministic ids. The server uses the same namespace. */
const ID_NAMESPACE = '6f1d2c3a-8b4e-4f57-9a60-d0eda3000001';

export const DEFAULT_WEDDING_CATEGORY_KEYS = ['hall', 'studio', 'dress', 'makeup', 'gifts', 'dowry'] as const;
export type DefaultWeddingCategoryKey = (typeof DEFAULT_WEDDING_CATEGORY_KEYS)[number];

export function getAutomaticSettlementId(campaignId: string): string {
  return createUuidV5(`settlement:${campaignId}`, ID_NAMESPACE);
}

export function getPlatformPostId(campaignId: string, platform: Platform): string {
  return createUuidV5(`platformPost:${campaignId}:${platform}`, ID_NAMESPACE);
}

export function getDefaultWeddingCategoryId(key: DefaultWeddingCategoryKey): string {
  return createUuidV5(`weddingCategory:${key}`, ID_NAMESPACE);
}
