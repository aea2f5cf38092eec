import { getDragState, getRowShift } from './dragLayout';

const ROW_HEIGHTS = [60, 60, 100, 60];

it.each([
  [0, 1],
  [49, 1],
  [51, 2],
  [131, 3],
  [-29, 1],
  [-31, 0],
])('drags the second row by %i px to index %i', (translation, targetIndex) => {
  expect(getDragState(ROW_HEIGHTS, 1, translation).targetIndex).toBe(targetIndex);
});

it.each([
  [999, 160],
  [-999, -60],
])('limits a drag of %i px to the list', (translation, offset) => {
  expect(getDragState(ROW_HEIGHTS, 1, translation).offset).toBe(offset);
});

it('shifts the rows that were passed by the dragged row’s height', () => {
  const drag = getDragState(ROW_HEIGHTS, 2, -40);
  expect([0, 1, 3].map((index) => getRowShift(ROW_HEIGHTS, drag, index))).toEqual([0, 100, 0]);
});
