import { formatFieldTimestamps, formatTimestamp, fromWireChange } from './wireFormat';

test('a pulled change keeps the timestamp of each field, repeated or not', () => {
  const timestamps = { title: 1000, fee: 1000, notes: 2001, status: 1000 };
  const change = fromWireChange({
    entity: 'campaign',
    id: 'id',
    updatedAt: formatTimestamp(2001),
    deleted: false,
    fields: {},
    fieldUpdatedAt: formatFieldTimestamps(timestamps),
  });
  expect(change).toMatchObject({ fieldTimestampsJson: JSON.stringify(timestamps) });
});
