import { defineMessages } from '../defineMessages';

export const kind = defineMessages({
  ko: { trial: '체험단', product: '제품 협찬', visit: '방문 협찬', article: '기자단' },
  en: { trial: 'Trial', product: 'Product', visit: 'Visit', article: 'Article' },
});

export const platform = defineMessages({
  ko: { blog: '블로그', instagram: '인스타그램', youtube: '유튜브', other: '기타' },
  en: { blog: 'Blog', instagram: 'Instagram', youtube: 'YouTube', other: 'Other' },
});

/** `received` replaces `visited` for campaigns without a visit. */
export const status = defineMessages({
  ko: {
    applied: '신청',
    selected: '선정',
    visited: '방문 완료',
    received: '제품 수령',
    written: '작성 완료',
    published: '발행 완료',
    settled: '정산 완료',
    cancelled: '취소됨',
  },
  en: {
    applied: 'Applied',
    selected: 'Selected',
    visited: 'Visited',
    received: 'Received',
    written: 'Written',
    published: 'Published',
    settled: 'Settled',
    cancelled: 'Cancelled',
  },
});
