import { prepareAnalysisText } from './analysisText';

test.each([
  [9, 'tooShort'],
  [10, null],
  [8000, null],
  [8001, 'tooLong'],
])('%i emoji give the problem %s', (length, expected) => {
  expect(prepareAnalysisText('🎉'.repeat(length))).toMatchObject({ length, problem: expected });
});

test('decomposed Hangul and CRLF count as they look', () => {
  expect(prepareAnalysisText(' 리뷰\r\n마감 '.normalize('NFD'))).toMatchObject({
    text: '리뷰\n마감',
    length: 5,
  });
});

test.each(['https://example.com/campaign/1', ' www.example.com\nHTTP://example.com/2 '])(
  '"%s" is only a link',
  (text) => {
    expect(prepareAnalysisText(text).problem).toBe('linkOnly');
  },
);

test('a page title with its address is flagged but allowed', () => {
  expect(prepareAnalysisText('성수 맛집 체험단 https://example.com/1')).toMatchObject({
    problem: null,
    isLinkWithTitle: true,
  });
});

test('a short notice with a link is not taken for a page title', () => {
  expect(prepareAnalysisText('리뷰 마감 6/27 https://example.com/1').isLinkWithTitle).toBe(false);
});
