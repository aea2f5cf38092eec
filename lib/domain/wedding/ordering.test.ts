import fc from 'fast-check';

import { compareByOrder, reorderRecords, type Ordered } from './ordering';

function buildRecords(orders: number[]): Ordered[] {
  return orders.map((order, index) => ({ id: `record${index}`, order })).sort(compareByOrder);
}

function moveRecord(records: Ordered[], record: Ordered, targetIndex: number): Ordered[] {
  const changes = reorderRecords(records, record, targetIndex);
  return records.map((each) => changes.find(({ id }) => id === each.id) ?? each).sort(compareByOrder);
}

it('changes only the moved record when there is a gap', () => {
  const records = buildRecords([0, 1, 2]);
  expect(reorderRecords(records, records[2]!, 1)).toEqual([{ id: 'record2', order: 0.5 }]);
});

it('changes nothing when the record stays at its index', () => {
  const records = buildRecords([0, 1, 2]);
  expect(reorderRecords(records, records[2]!, 7)).toEqual([]);
});

it('puts the record at the target index and keeps the others in sequence, also among equal orders', () => {
  const orders = fc.array(fc.integer({ min: -2, max: 2 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(orders.map(buildRecords), fc.nat(), fc.nat(), (records, source, target) => {
      const record = records[source % records.length]!;
      const targetIndex = target % records.length;
      const expectedIds = records.map(({ id }) => id).filter((id) => id !== record.id);
      expectedIds.splice(targetIndex, 0, record.id);
      expect(moveRecord(records, record, targetIndex).map(({ id }) => id)).toEqual(expectedIds);
    }),
    { seed: 1 },
  );
});

it('keeps working after the gap is smaller than floating-point precision', () => {
  let records = buildRecords([1, 2, 3]);
  for (let moveCount = 0; moveCount < 200; moveCount += 1) {
    const lastRecord = records[2]!;
    records = moveRecord(records, lastRecord, 1);
    expect(records[1]?.id).toBe(lastRecord.id);
  }
});
