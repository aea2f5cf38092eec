import { MAX_BATCH_BYTES, splitIntoBatches } from './exchange';
import type { WireMutation } from './wireFormat';

function buildMutations(count: number, notes: string): WireMutation[] {
  return Array.from({ length: count }, (_, index) => ({
    entity: 'campaign',
    id: String(index),
    operation: 'upsert',
    updatedAt: '2027-06-15T00:00:00.000Z',
    fields: { notes },
  }));
}

test('a batch holds at most 500 mutations', () => {
  expect(splitIntoBatches(buildMutations(1001, '')).map((batch) => batch.length)).toEqual([500, 500, 1]);
});

test('a batch is limited by its UTF-8 size, not by its character count', () => {
  const batches = splitIntoBatches(buildMutations(100, '한'.repeat(8000)));
  const largestSize = Math.max(...batches.map((batch) => Buffer.byteLength(JSON.stringify(batch))));
  expect(largestSize).toBeLessThan(MAX_BATCH_BYTES);
});

test('batches keep every mutation in order', () => {
  const mutations = buildMutations(600, '한'.repeat(1000));
  expect(splitIntoBatches(mutations).flat()).toEqual(mutations);
});
