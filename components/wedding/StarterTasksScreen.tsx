import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DateField } from '@/components/ui/form/PickerField';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { Section } from '@/components/ui/SectionHeading';
import { StateMessage } from '@/components/ui/StateMessage';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useServices } from '@/hooks/data/useServices';
import { useSettings } from '@/hooks/data/useSettings';
import { useToday } from '@/hooks/data/useToday';
import { navigateBack } from '@/hooks/ui/navigateBack';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { useChecklistCategories } from '@/hooks/wedding/useChecklistCategories';
import { useSaveWeddingDate } from '@/hooks/wedding/useSaveWeddingDate';
import type { ChecklistCategory } from '@/lib/domain/wedding/checklist';
import {
  listStarterTasks,
  planStarterItems,
  type StarterTask,
  type StarterTaskKey,
} from '@/lib/domain/wedding/starterTasks';
import { joinDetails } from '@/lib/i18n/labels';
import { getCategoryName, getDueDateLabel, listStarterTaskTitles } from '@/lib/i18n/weddingLabels';

export function StarterTasksScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  const { dependencies } = useServices();
  const { weddingDate } = useSettings();
  const liveCategories = useChecklistCategories();
  const saveEdits = useSaveEdits();
  const saveWeddingDate = useSaveWeddingDate();
  const [skippedKeys, setSkippedKeys] = useState<StarterTaskKey[]>([]);
  // Set while saving, so that the added tasks do not vanish from the list before the screen closes.
  const [submittedCategories, setSubmittedCategories] = useState<ChecklistCategory[] | null>(null);
  const categories = submittedCategories ?? liveCategories;

  const existingTitles = new Set(categories.flatMap(({ items }) => items.map(({ title }) => title)));
  const isMissing = ({ key }: StarterTask): boolean =>
    !listStarterTaskTitles(key).some((title) => existingTitles.has(title));
  const isSelected = ({ key }: StarterTask): boolean => !skippedKeys.includes(key);
  const groups = categories
    .map((category) => ({
      category,
      tasks: listStarterTasks(category, weddingDate, today).filter(isMissing),
    }))
    .filter(({ tasks }) => tasks.length > 0);
  const selectedCount = groups.flatMap(({ tasks }) => tasks.filter(isSelected)).length;

  function toggleTasks(tasks: StarterTask[]): void {
    const keys = tasks.map(({ key }) => key);
    setSkippedKeys(
      tasks.every(isSelected) ? [...skippedKeys, ...keys] : skippedKeys.filter((key) => !keys.includes(key)),
    );
  }

  function getTaskDetail({ dueDate, daysBeforeWedding: count }: StarterTask): string {
    if (weddingDate !== null && dueDate === null) return t('wedding.starterDatePassed', { count });
    return joinDetails(
      t('wedding.daysBeforeWedding', { count }),
      dueDate && getDueDateLabel(translator, dueDate, today),
    );
  }

  async function addTasks(): Promise<void> {
    const edits = groups.flatMap(({ category, tasks }) =>
      planStarterItems(
        category,
        tasks.filter(isSelected).map(({ key, dueDate }) => ({
          id: dependencies.createId(),
          title: t(`weddingStarter.${key}`),
          dueDate,
        })),
      ),
    );
    setSubmittedCategories(categories);
    if (
      await saveEdits(edits, { message: t('wedding.starterAdded', { count: selectedCount }), canUndo: true })
    )
      navigateBack();
    else setSubmittedCategories(null);
  }

  if (groups.length === 0) {
    return (
      <ScrollScreen title={t('wedding.starterTitle')}>
        <StateMessage
          tiles={[{ icon: 'playlist-check', tone: 'wedding' }]}
          title={t('wedding.starterExhausted')}
        >
          <Button label={t('wedding.backToChecklist')} onPress={navigateBack} />
        </StateMessage>
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title={t('wedding.starterTitle')}
      footer={
        <Button
          label={t('wedding.starterSubmit', { count: selectedCount })}
          isDisabled={selectedCount === 0}
          isLoading={submittedCategories !== null}
          onPress={addTasks}
        />
      }
    >
      <RowsCard>
        <DateField
          label={t('wedding.weddingDate')}
          labelTone="wedding"
          value={weddingDate}
          onChange={saveWeddingDate}
          hint={weddingDate === null ? t('wedding.starterDateHint') : undefined}
        />
      </RowsCard>
      {groups.map(({ category, tasks }) => (
        <Section
          key={category.id}
          title={getCategoryName(t, category)}
          action={{
            label: t(tasks.every(isSelected) ? 'wedding.selectNone' : 'wedding.selectAll'),
            onPress: () => toggleTasks(tasks),
          }}
        >
          <RowsCard>
            {tasks.map((task) => (
              <ChoiceRow
                key={task.key}
                role="checkbox"
                title={t(`weddingStarter.${task.key}`)}
                detail={getTaskDetail(task)}
                isChecked={isSelected(task)}
                onPress={() => toggleTasks([task])}
              />
            ))}
          </RowsCard>
        </Section>
      ))}
    </ScrollScreen>
  );
}
