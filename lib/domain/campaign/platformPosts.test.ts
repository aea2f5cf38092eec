import { buildCampaign, buildPlatformPost, buildRecordSet } from '@/dev/testing/recordBuilders';

import { hasPlatformDeadlines, listPlatformDeadlines } from './platformPosts';
import type { Campaign } from '../records';

describe('listPlatformDeadlines', () => {
  const campaign = buildCampaign({ platforms: ['blog', 'instagram'], deadline: '2027-06-20' });

  test('uses the campaign deadline for a platform without its own', () => {
    const post = buildPlatformPost({
      campaignId: campaign.id,
      platform: 'instagram',
      deadline: '2027-06-17',
    });
    const entries = listPlatformDeadlines(buildRecordSet({ platformPost: [post] }), campaign);
    expect(entries.map(({ deadline }) => deadline)).toEqual(['2027-06-20', '2027-06-17']);
  });

  test('ignores the post of a removed platform', () => {
    const post = buildPlatformPost({ campaignId: campaign.id, platform: 'youtube' });
    const entries = listPlatformDeadlines(buildRecordSet({ platformPost: [post] }), campaign);
    expect(entries.map(({ platform }) => platform)).toEqual(['blog', 'instagram']);
  });
});

describe('hasPlatformDeadlines', () => {
  test.each<[Partial<Campaign>, boolean]>([
    [{ platforms: ['blog'] }, false],
    [{ platforms: ['blog', 'youtube'] }, true],
    [{ platforms: ['blog'], deadline: '2027-06-20', publishDate: '2027-06-21' }, true],
    [{ platforms: ['blog'], deadline: '2027-06-20', publishDate: '2027-06-20' }, false],
  ])('for %j is %s', (fields, expected) => {
    expect(hasPlatformDeadlines(buildRecordSet(), buildCampaign(fields))).toBe(expected);
  });

  test('is true for a single platform that still has its own deadline', () => {
    const campaign = buildCampaign({ platforms: ['blog'] });
    const post = buildPlatformPost({ campaignId: campaign.id, platform: 'blog', deadline: '2027-06-17' });
    expect(hasPlatformDeadlines(buildRecordSet({ platformPost: [post] }), campaign)).toBe(true);
  });
});
