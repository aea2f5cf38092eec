import { useMemo } from 'react';
import { useStore } from 'zustand';

import { listChecklistCategories, type ChecklistCategory } from '@/lib/domain/wedding/checklist';

import { useRecords } from './useRecords';
import { useServices } from './useServices';

export function useChecklistCategories(): ChecklistCategory[] {
  const records = useRecords();
  const tombstones = useStore(useServices().records, (state) => state.tombstones.weddingCategory);
  return useMemo(() => listChecklistCategories(records, (id) => tombstones.has(id)), [records, tombstones]);
}
