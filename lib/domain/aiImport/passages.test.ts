import fc from 'fast-check';

import { getExcerpt, splitPassages, type Passage } from './passages';

function joinPassages(passages: Passage[]): string {
  return passages.map(({ text, field }) => (field ? `[${text}]` : text)).join('');
}

function getExcerptOf(text: string, ...quotes: string[]): string {
  const spans = quotes.map((quote) => {
    const start = text.indexOf(quote);
    return { field: 'deadline' as const, start, end: start + quote.length };
  });
  return joinPassages(getExcerpt(splitPassages(text, spans)));
}

test('offsets count code points', () => {
  expect(joinPassages(splitPassages('🎉 6/27 마감', [{ field: 'deadline', start: 2, end: 6 }]))).toBe(
    '🎉 [6/27] 마감',
  );
});

test('the passages add up to the text, whatever the spans', () => {
  const span = fc
    .tuple(fc.nat(30), fc.nat(10))
    .map(([start, length]) => ({ field: 'fee' as const, start, end: start + length }));
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.array(span), (text, spans) => {
      expect(
        splitPassages(text, spans)
          .map((passage) => passage.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

test('an excerpt drops the lines without a passage', () => {
  expect(getExcerptOf('안녕하세요\n방문: 6/20 예정\n주차 가능\n마감: 6/27\n감사합니다', '6/20', '6/27')).toBe(
    '방문: [6/20] 예정\n마감: [6/27]',
  );
});

test('an excerpt keeps the label above a passage', () => {
  expect(getExcerptOf('발표\n6/10\n리뷰 기간\n6/27\n끝', '6/27')).toBe('리뷰 기간 [6/27]');
});

test('an excerpt without passages is the start of the text', () => {
  expect(getExcerptOf('가'.repeat(500))).toBe(`${'가'.repeat(100)}…`);
});

test('an excerpt is cut between words', () => {
  expect(getExcerptOf('이번 캠페인에서 드리는 제공 내역: 12인 플래터와 음료 2잔, 68,000원', '68,000원')).toBe(
    '…플래터와 음료 2잔, [68,000원]',
  );
});
