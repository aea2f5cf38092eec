export interface Ordered {
  id: string;
  order: number;
}

/** The id breaks ties, so that every device lists the same records in the same sequence. */
export function compareByOrder(first: Ordered, second: Ordered): number {
  return first.order - second.order || (first.id < second.id ? -1 : 1);
}

/** Returns the `order` of a record appended to `sortedRecords`. */
export function getNextOrder(sortedRecords: readonly Ordered[]): number {
  return (sortedRecords.at(-1)?.order ?? -1) + 1;
}

/** Returns null when no number lies strictly between the two. */
function getOrderBetween(previous: Ordered | undefined, next: Ordered | undefined): number | null {
  if (!next) return (previous?.order ?? -1) + 1;
  if (!previous) return next.order - 1;
  const order = (previous.order + next.order) / 2;
  return order > previous.order && order < next.order ? order : null;
}

/**
 * Returns the records whose `order` must change for `record` to be at `targetIndex`. That is normally
 * only `record`, so moves made offline on two devices both survive. Without a gap, all are renumbered.
 */
export function reorderRecords<T extends Ordered>(
  sortedRecords: readonly T[],
  record: T,
  targetIndex: number,
): T[] {
  const others = sortedRecords.filter(({ id }) => id !== record.id);
  const index = Math.min(Math.max(targetIndex, 0), others.length);
  if (sortedRecords[index]?.id === record.id) return [];

  const order = getOrderBetween(others[index - 1], others[index]);
  if (order !== null) return [{ ...record, order }];
  return [...others.slice(0, index), record, ...others.slice(index)].map((each, order) => ({
    ...each,
    order,
  }));
}
