import { buildRecordSet, buildWeddingItem } from '@/dev/testing/recordBuilders';

import { listChecklistCategories } from './checklist';
import { listStarterTasks, planStarterItems } from './starterTasks';
import { applyEdits } from '../reducer/applyEdits';

const TODAY = '2027-06-15';
const categories = listChecklistCategories(buildRecordSet(), () => false);
const hall = categories[0]!;

it('has the typical lead times of each default category', () => {
  const leadTimes = categories.map((category) =>
    listStarterTasks(category, null, TODAY).map((task) => task.daysBeforeWedding),
  );
  expect(leadTimes).toEqual([
    [330, 300, 60, 14],
    [270, 240, 120, 90],
    [180, 135, 30],
    [240, 120, 90, 7],
    [180, 150, 125],
    [150, 90, 30, 7],
  ]);
});

it('dates tasks from the wedding and leaves past dates empty', () => {
  const dueDates = listStarterTasks(hall, '2027-12-18', TODAY).map((task) => task.dueDate);
  expect(dueDates).toEqual([null, null, '2027-10-19', '2027-12-04']);
});

it('keeps a due date of today', () => {
  expect(listStarterTasks(hall, '2027-06-29', TODAY).at(-1)?.dueDate).toBe(TODAY);
});

it('appends the tasks after the existing items', () => {
  const records = buildRecordSet({
    weddingItem: [buildWeddingItem({ categoryId: hall.id, title: '상견례', order: 5 })],
  });
  const edits = planStarterItems(listChecklistCategories(records, () => false)[0]!, [
    { id: 'b', title: '투어', dueDate: null },
    { id: 'a', title: '계약', dueDate: null },
  ]);
  const [editedHall] = listChecklistCategories(applyEdits(records, edits), () => false);
  expect(editedHall?.items.map((item) => item.title)).toEqual(['상견례', '투어', '계약']);
});
