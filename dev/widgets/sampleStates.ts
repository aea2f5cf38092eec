import { buildCampaign, buildRecordSet, buildWeddingItem } from '@/dev/testing/recordBuilders';
import { DAY_MS, toEpochMs, toInstant } from '@/lib/domain/dates';
import type { Campaign, Language } from '@/lib/domain/records';
import { buildWidgetSnapshot, type WidgetSnapshot } from '@/lib/widget/snapshot';

export interface WidgetState {
  snapshot: WidgetSnapshot;
  writtenAt: number;
  now: number;
}

const NOW = toEpochMs('2027-06-15', '09:41');

/** Returns every state of the widget, by name. */
export function createSampleStates(language: Language): Record<string, WidgetState> {
  const translate = (ko: string, en: string): string => (language === 'ko' ? ko : en);
  const dueCampaigns = [
    buildCampaign({
      title: translate('수분 앰플 2주 체험', 'Hydrating serum trial'),
      deadline: '2027-06-14',
    }),
    buildCampaign({
      title: translate('연남 브런치 카페', 'Yeonnam brunch café'),
      visitAt: toInstant('2027-06-15', '14:00'),
      deadline: '2027-06-22',
    }),
    buildCampaign({ title: translate('무선 청소기 릴스', 'Cordless vacuum reel'), deadline: '2027-06-15' }),
  ];
  const laterCampaigns = [
    buildCampaign({
      title: translate('여름 캠핑 용품 기사', 'Camping gear article'),
      publishDate: '2027-06-16',
    }),
    buildCampaign({
      title: translate('성수 파스타 디너', 'Seongsu pasta dinner'),
      visitAt: toInstant('2027-06-19', '18:30'),
      deadline: '2027-06-27',
    }),
  ];
  const longTitleCampaigns = Array.from({ length: 9 }, () =>
    buildCampaign({
      title: translate('제주 애월 오션뷰 독채 숙소 ', 'Jeju ocean-view private villa ').repeat(3),
      status: 'selected',
      visitWindowEnd: '2027-06-15',
    }),
  );
  const weddingItem = [
    buildWeddingItem({
      categoryId: 'dress',
      title: translate('드레스 투어', 'Dress tour'),
      dueDate: '2027-06-19',
    }),
  ];

  function createState(campaign: Campaign[], now = NOW): WidgetState {
    const records = buildRecordSet({ campaign, weddingItem: campaign.length > 0 ? weddingItem : [] });
    return { snapshot: buildWidgetSnapshot(records, NOW, language), writtenAt: NOW, now };
  }

  return {
    today: createState([...dueCampaigns, ...laterCampaigns]),
    overflow: createState([...dueCampaigns, ...longTitleCampaigns]),
    upcoming: createState(laterCampaigns),
    empty: createState([]),
    stale: createState([...dueCampaigns, ...laterCampaigns], NOW + 4 * DAY_MS),
    signedOut: { snapshot: { status: 'signedOut', language }, writtenAt: NOW, now: NOW },
    unavailable: { snapshot: { status: 'unavailable', language }, writtenAt: NOW, now: NOW },
  };
}
