import { buildCampaign, buildRecordSet } from '@/dev/testing/recordBuilders';

import { suggestAgencies } from './agencySuggestions';

const records = buildRecordSet({
  campaign: ['리뷰마당', '체험나라', '체험나라', null].map((agency) => buildCampaign({ agency })),
});

test('suggests each earlier agency once, most used first', () => {
  expect(suggestAgencies(records, '')).toEqual(['체험나라', '리뷰마당']);
});

test('matches initial consonants', () => {
  expect(suggestAgencies(records, 'ㄹㅂ')).toEqual(['리뷰마당']);
});

test('does not suggest what is already typed', () => {
  expect(suggestAgencies(records, '리뷰마당')).toEqual([]);
});
