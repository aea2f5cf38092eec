export interface DragState {
  sourceIndex: number;
  targetIndex: number;
  /** The dragged row's distance from its resting position. */
  offset: number;
}

function sumHeights(rowHeights: readonly number[], startIndex: number, endIndex: number): number {
  'worklet';
  return rowHeights.slice(startIndex, endIndex).reduce((sum, height) => sum + height, 0);
}

/** Keeps the dragged row inside the list, and moves it past a neighbour once it covers half of that row. */
export function getDragState(
  rowHeights: readonly number[],
  sourceIndex: number,
  translation: number,
): DragState {
  'worklet';
  const minOffset = -sumHeights(rowHeights, 0, sourceIndex);
  const maxOffset = sumHeights(rowHeights, sourceIndex + 1, rowHeights.length);
  const offset = Math.min(Math.max(translation, minOffset), maxOffset);

  const step = offset < 0 ? -1 : 1;
  let targetIndex = sourceIndex;
  let remainingDistance = Math.abs(offset);
  while (remainingDistance > (rowHeights[targetIndex + step] ?? Infinity) / 2) {
    targetIndex += step;
    remainingDistance -= rowHeights[targetIndex] ?? 0;
  }
  return { sourceIndex, targetIndex, offset };
}

/** Returns how far the row at `index` moves to make room for the dragged row. */
export function getRowShift(
  rowHeights: readonly number[],
  { sourceIndex, targetIndex }: DragState,
  index: number,
): number {
  'worklet';
  const draggedHeight = rowHeights[sourceIndex] ?? 0;
  if (index > sourceIndex && index <= targetIndex) return -draggedHeight;
  if (index < sourceIndex && index >= targetIndex) return draggedHeight;
  return 0;
}
