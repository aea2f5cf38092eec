import type { CampaignFields, CampaignStatus, Platform } from '@/lib/domain/records';
import { hasVenueVisit } from '@/lib/domain/status';

import type { Translate } from './translator';

type VisitFields = Parameters<typeof hasVenueVisit>[0];
type PlatformFields = Pick<CampaignFields, 'platforms' | 'otherPlatformName'>;

export function getStatusLabel(t: Translate, campaign: VisitFields, status: CampaignStatus): string {
  return t(status === 'visited' && !hasVenueVisit(campaign) ? 'status.received' : `status.${status}`);
}

export function getPlatformLabel(t: Translate, campaign: PlatformFields, platform: Platform): string {
  return (platform === 'other' && campaign.otherPlatformName) || t(`platform.${platform}`);
}

export function getPlatformListLabel(t: Translate, campaign: PlatformFields): string {
  return campaign.platforms.map((platform) => getPlatformLabel(t, campaign, platform)).join(', ');
}

/** Joins the non-empty parts of a detail line with middle dots. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
