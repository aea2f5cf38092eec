import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { ControlledTextField } from '@/components/ui/form/ControlledFields';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useServices } from '@/hooks/data/useServices';
import { navigateBack } from '@/hooks/ui/navigateBack';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { useChecklistCategories } from '@/hooks/wedding/useChecklistCategories';
import { MAX_NAME_LENGTH } from '@/lib/domain/limits';
import { createCategoryFormSchema } from '@/lib/domain/wedding/categoryForm';
import type { ChecklistCategory } from '@/lib/domain/wedding/checklist';
import { planCategoryCreation, planCategoryUpdate } from '@/lib/domain/wedding/edits';
import { getCategoryName } from '@/lib/i18n/weddingLabels';

import { MissingRecordScreen } from './MissingRecordScreen';

function CategoryEditor({ category }: { category?: ChecklistCategory }): ReactElement {
  const { t } = useTranslator();
  const { dependencies } = useServices();
  const categories = useChecklistCategories();
  const saveEdits = useSaveEdits();
  const defaultName = category?.defaultKey ? getCategoryName(t, { ...category, name: null }) : null;
  const otherNames = categories
    .filter(({ id }) => id !== category?.id)
    .map((other) => getCategoryName(t, other));

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createCategoryFormSchema(otherNames, defaultName)),
    defaultValues: { name: category ? getCategoryName(t, category) : '' },
  });
  const allowLeaving = useDiscardGuard(formState.isDirty);

  const saveCategory = handleSubmit(async ({ name }) => {
    const edits = category
      ? [planCategoryUpdate(category, { name })]
      : planCategoryCreation(categories, dependencies.createId(), name);
    if (!(await saveEdits(edits, { message: category ? undefined : t('wedding.categoryAdded') }))) return;
    allowLeaving();
    navigateBack();
  });

  return (
    <ScrollScreen
      title={t(category ? 'wedding.renameCategory' : 'wedding.addCategory')}
      footer={<Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={saveCategory} />}
    >
      <RowsCard>
        <ControlledTextField
          control={control}
          name="name"
          label={t('wedding.categoryName')}
          placeholder={defaultName ?? t('wedding.categoryNamePlaceholder')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => saveCategory()}
          lengthLimit={MAX_NAME_LENGTH}
          hint={defaultName ? t('wedding.defaultNameHint') : undefined}
        />
      </RowsCard>
    </ScrollScreen>
  );
}

export function NewCategoryScreen(): ReactElement {
  return <CategoryEditor />;
}

export function EditCategoryScreen(): ReactElement {
  const { t } = useTranslator();
  const { id } = useLocalSearchParams<{ id: string }>();
  const category = useChecklistCategories().find((each) => each.id === id);
  if (!category)
    return <MissingRecordScreen title={t('wedding.renameCategory')} message={t('wedding.categoryMissing')} />;
  return <CategoryEditor key={id} category={category} />;
}
