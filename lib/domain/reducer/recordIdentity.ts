import isEqual from 'fast-deep-equal';

import type { RecordSet } from '../records';
import { ENTITIES } from './recordState';

function reuseEqualValues<T>(
  previous: ReadonlyMap<string, T>,
  next: ReadonlyMap<string, T>,
): ReadonlyMap<string, T> {
  if (next === previous) return previous;
  const merged = new Map(next);
  let hasDifference = next.size !== previous.size;
  next.forEach((value, id) => {
    const previousValue = previous.get(id);
    if (previousValue === value) return;
    if (previousValue !== undefined && isEqual(previousValue, value)) merged.set(id, previousValue);
    else hasDifference = true;
  });
  return hasDifference ? merged : previous;
}

/**
 * Returns a value equal to `next` that shares every unchanged record and map with `previous`, so
 * that a sync invalidates only the selectors and rows whose data it changed.
 */
export function reuseEqualRecords(previous: RecordSet, next: RecordSet): RecordSet {
  const entries = ENTITIES.map(
    (entity) => [entity, reuseEqualValues<unknown>(previous[entity], next[entity])] as const,
  );
  const isUnchanged = entries.every(([entity, map]) => map === previous[entity]);
  return isUnchanged ? previous : (Object.fromEntries(entries) as RecordSet);
}
