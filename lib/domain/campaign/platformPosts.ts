import { createCampaignLookup } from '../campaignLookup';
import type { DateString } from '../dates';
import type { Campaign, Platform, PlatformPost, RecordSet } from '../records';

/** One platform of a campaign, with the campaign's deadline and URL filled in where it has none. */
export interface PlatformDeadline {
  platform: Platform;
  deadline: DateString | null;
  postUrl: string | null;
  /** The day on which the platform was ticked off. */
  completedDate: DateString | null;
}

type PlatformPostRecords = Pick<RecordSet, 'platformPost'>;

/** Deriving one UUIDv5 per lookup is too slow for the selectors, so posts are found by `campaignId`. */
const lookUpPosts = createCampaignLookup<PlatformPost>();

export function findPlatformPost(
  records: PlatformPostRecords,
  campaignId: string,
  platform: Platform,
): PlatformPost | undefined {
  return lookUpPosts(records.platformPost, campaignId).find((post) => post.platform === platform);
}

/** Returns one entry per element of `campaign.platforms`. Posts of removed platforms are ignored. */
export function listPlatformDeadlines(records: PlatformPostRecords, campaign: Campaign): PlatformDeadline[] {
  return campaign.platforms.map((platform) => {
    const post = findPlatformPost(records, campaign.id, platform);
    return {
      platform,
      deadline: post?.deadline ?? campaign.deadline,
      postUrl: post?.postUrl ?? campaign.postUrl,
      completedDate: post?.completedDate ?? null,
    };
  });
}

/** Returns true when two or more platforms have no deadline of their own. */
export function hasSharedDeadline(records: PlatformPostRecords, campaign: Campaign): boolean {
  const sharingPlatforms = campaign.platforms.filter(
    (platform) => !findPlatformPost(records, campaign.id, platform)?.deadline,
  );
  return sharingPlatforms.length > 1;
}

/** Returns true when the deadline is for submitting a draft, so that a tick means "submitted". */
export function isPublishedAfterDeadline(campaign: Pick<Campaign, 'deadline' | 'publishDate'>): boolean {
  const { deadline, publishDate } = campaign;
  return deadline !== null && publishDate !== null && publishDate > deadline;
}

/**
 * Returns true when the platforms are listed and ticked off separately. A single platform that
 * still holds values of its own is listed too, so that no hidden value affects the agenda.
 */
export function hasPlatformDeadlines(records: PlatformPostRecords, campaign: Campaign): boolean {
  const [firstPlatform] = campaign.platforms;
  if (firstPlatform === undefined) return false;
  if (campaign.platforms.length > 1 || isPublishedAfterDeadline(campaign)) return true;

  const post = findPlatformPost(records, campaign.id, firstPlatform);
  return Boolean(post?.deadline ?? post?.postUrl ?? post?.completedDate);
}
