import fc from 'fast-check';
import { inflateRawSync } from 'node:zlib';


import { deflateChunk } from './deflateChunk';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function isRestoredByZlib(chunks: Uint8Array[]): boolean {
  const stream = chunks.map((chunk, index) => deflateChunk(chunk, index === chunks.length - 1));
  return inflateRawSync(Buffer.concat(stream)).equals(Buffer.concat(chunks));
}

function createRandomBytes(length: number): Uint8Array {
  return Uint8Array.from(fc.sample(fc.noBias(fc.nat(255)), { seed: length, numRuns: length }));
}

test('zlib restores any sequence of chunks', () => {
  const repetitiveChunk = fc
    .array(fc.tuple(fc.uint8Array({ minLength: 1, maxLength: 40 }), fc.nat(600)))
    .map((runs) => Buffer.concat(runs.map(([pattern, length]) => Buffer.alloc(length, pattern))));
  const chunks = fc.array(fc.oneof(repetitiveChunk, fc.uint8Array({ size: 'large' })), { minLength: 1 });
  fc.assert(fc.property(chunks, isRestoredByZlib), PROPERTY_OPTIONS);
});

test('zlib restores a match of every length', () => {
  const pattern = createRandomBytes(300);
  const prefixes = Array.from({ length: 300 }, (_, length) =>
    Buffer.concat([pattern, pattern.subarray(0, length), createRandomBytes(301)]),
  );
  expect(isRestoredByZlib(prefixes)).toBe(true);
});

test.each([16, 17, 1024, 1025, 24_577, 32_768, 32_769])(
  'zlib restores a repeat at distance %d',
  (distance) => {
    const pattern = createRandomBytes(16);
    const chunk = Buffer.concat([pattern, Buffer.alloc(distance - 16), pattern, Buffer.alloc(300)]);
    expect(isRestoredByZlib([chunk])).toBe(true);
  },
);

test('the output buffer holds input that has only 9-bit literals', () => {
  const chunks = Array.from({ length: 17 }, (_, length) => new Uint8Array(length).fill(255));
  expect(isRestoredByZlib(chunks)).toBe(true);
});

test('worksheet XML shrinks to less than a quarter', () => {
  const cells = Array.from(
    { length: 1500 },
    (_, index) => `<c r="B${index}" s="3"><v>${(index % 7) * 5000}</v></c>`,
  );
  const input = Buffer.from(cells.join(''));
  expect(deflateChunk(input, true).length).toBeLessThan(input.length / 4);
});
