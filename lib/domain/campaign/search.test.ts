import fc from 'fast-check';

import { buildCampaign } from '@/dev/testing/recordBuilders';

import { searchCampaigns } from './search';

function searchTitles(titles: string[], query: string): string[] {
  const campaigns = titles.map((title) => buildCampaign({ title }));
  return searchCampaigns(campaigns, query).map((campaign) => campaign.title);
}

test.each([
  ['a substring', '연남 브런치 카페', '브런치'],
  ['initial consonants', '연남 브런치 카페', 'ㅋㅍ'],
  ['initial consonants across a space', '연남 브런치 카페', 'ㅇㄴㅂㄹㅊ'],
  ['a syllable followed by an initial consonant', '연남 브런치 카페', '브ㄹㅊ'],
  ['initial consonants that the keyboard merged', '가습기 체험', 'ㄳㄱ'],
  ['a query without the spaces of the title', '연남 브런치 카페', '연남브런치'],
  ['a query with extra spaces', '무선청소기', ' 무선  청소기 '],
  ['a pasted query with a zero-width space', '카페', '카\u200b페'],
  ['another case', 'Café Visit', 'CAFÉ vISIT'],
  ['an NFD query', '카페 café', '카페 café'.normalize('NFD')],
  ['an NFD title', '카페 café'.normalize('NFD'), '카페 café'],
  ['initial consonants in an NFD title', '카페'.normalize('NFD'), 'ㅋㅍ'],
  ['full-width letters', 'LG 코드제로', 'ＬＧ'],
  ['bare consonants in the title', '신상 ㅋㅋ', 'ㅋㅋ'],
  ['regular expression syntax as text', '[1+1] 세트 (특가)', '[1+1]'],
  ['an emoji', '딸기 🍓 케이크', '🍓케'],
  ['a syllable that lacks its final consonant', '연남', '여'],
  ['ㅗ before it becomes a compound vowel', '화장품', '호'],
  ['ㅜ before it becomes a compound vowel', '웨딩', '우'],
  ['ㅡ before it becomes a compound vowel', '의류', '으'],
  ['an initial consonant followed by a Cheonjiin dot', '연남', 'ㅇㆍ'],
  ['an initial consonant followed by two Cheonjiin dots', '연남', 'ㅇ\u11a2'],
  ['a syllable followed by a Cheonjiin dot', '카페', '캎ㆍ'],
  ['a final consonant that starts the next syllable', '카페', '캎'],
  ['a compound final consonant that starts the next syllable', '날개', '낡'],
])('finds %s', (_description, title, query) => {
  expect(searchTitles([title, '샴푸'], query)).toEqual([title]);
});

test.each([
  ['initial consonants in another order', 'ㅍㅋ'],
  ['another syllable with the same initial consonant', '코피'],
  ['a vowel that cannot become the title’s', '코'],
  ['a wildcard', '.*'],
])('does not find %s', (_description, query) => {
  expect(searchTitles(['카페'], query)).toEqual([]);
});

test('a pasted page of text finds nothing', () => {
  expect(searchTitles(['카페'], 'ㅋ페'.repeat(50_000))).toEqual([]);
});

test('an exact match hides the matches of an unfinished syllable', () => {
  expect(searchTitles(['카페', '카펫'], '카페')).toEqual(['카페']);
});

test.each([{ brand: '루미에르' }, { agency: '루미에르' }])('searches %j', (fields) => {
  expect(searchCampaigns([buildCampaign(fields)], '루미')).toHaveLength(1);
});

test('a match does not span two fields', () => {
  expect(searchCampaigns([buildCampaign({ title: '카', brand: '페' })], '카페')).toEqual([]);
});

test('a blank query returns every campaign', () => {
  expect(searchTitles(['카페', '샴푸'], '  ')).toEqual(['카페', '샴푸']);
});

test('any title finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (title) => {
      expect(searchTitles([title], title)).toEqual([title]);
    }),
    { seed: 1 },
  );
});
