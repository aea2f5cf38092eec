import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/layout/ScrollScreen';
import { useRecords } from '@/hooks/data/useRecords';
import { useSaveEdits } from '@/hooks/data/useSaveEdits';
import { useServices } from '@/hooks/data/useServices';
import { navigateBack } from '@/hooks/ui/navigateBack';
import { useConfirm } from '@/hooks/ui/useConfirm';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { useChecklistCategories } from '@/hooks/wedding/useChecklistCategories';
import { DEFAULT_FIELDS } from '@/lib/domain/defaults';
import type { WeddingItemFields } from '@/lib/domain/records';
import { getCampaignsByWeddingItemId } from '@/lib/domain/wedding/checklist';
import { createItemFormSchema, planItemSave, type ItemFormOutput } from '@/lib/domain/wedding/itemForm';
import { formatNumber } from '@/lib/i18n/formatters';

import { CampaignLinkField } from './CampaignLinkField';
import { ItemFields } from './ItemFields';
import { MissingRecordScreen } from './MissingRecordScreen';

interface ItemEditorProps {
  id: string;
  item: WeddingItemFields;
  isNew: boolean;
}

function ItemEditor({ id, item, isNew }: ItemEditorProps): ReactElement {
  const { t } = useTranslator();
  const records = useRecords();
  const categories = useChecklistCategories();
  const saveEdits = useSaveEdits();
  const confirm = useConfirm();
  const linkedCampaignId = getCampaignsByWeddingItemId(records).get(id)?.id ?? null;

  const { control, handleSubmit, resetField, formState } = useForm({
    resolver: zodResolver(createItemFormSchema(categories)),
    defaultValues: {
      title: item.title,
      categoryId: item.categoryId,
      dueDate: item.dueDate,
      budget: item.budget === null ? '' : formatNumber(item.budget),
      actualCost: item.actualCost === null ? '' : formatNumber(item.actualCost),
      done: item.done,
      campaignId: linkedCampaignId,
    },
  });
  const { isDirty, dirtyFields, isSubmitting } = formState;
  const allowLeaving = useDiscardGuard(isDirty);

  // Campaign Detail, which opens from this screen, can change the link.
  useEffect(
    () => resetField('campaignId', { defaultValue: linkedCampaignId }),
    [linkedCampaignId, resetField],
  );

  function submitForm(navigateAfterSave: () => void): Promise<void> {
    return handleSubmit(async (values) => {
      const changedValues = Object.entries(values).filter(
        ([name]) => isNew || dirtyFields[name as keyof ItemFormOutput],
      );
      if (!(await saveEdits(planItemSave(records, categories, id, Object.fromEntries(changedValues)))))
        return;
      allowLeaving();
      navigateAfterSave();
    })();
  }

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('wedding.deleteItemTitle'),
      message: t(linkedCampaignId ? 'wedding.deleteLinkedItemMessage' : 'wedding.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    allowLeaving();
    navigateBack();
    await saveEdits([{ entity: 'weddingItem', id, operation: 'delete' }], { message: t('wedding.deleted') });
  }

  return (
    <ScrollScreen
      title={t(isNew ? 'wedding.addItem' : 'wedding.editItem')}
      rightAction={
        isNew ? undefined : { icon: 'trash-can-outline', label: t('wedding.deleteItem'), onPress: deleteItem }
      }
      footer={
        <Button label={t('common.save')} isLoading={isSubmitting} onPress={() => submitForm(navigateBack)} />
      }
    >
      <ItemFields control={control} categories={categories} isNew={isNew} />
      <Controller
        control={control}
        name="campaignId"
        render={({ field }) => (
          <CampaignLinkField
            itemId={id}
            campaignId={field.value}
            onChange={field.onChange}
            onCreateCampaign={() => submitForm(() => router.replace(`/campaign/new?weddingItemId=${id}`))}
          />
        )}
      />
    </ScrollScreen>
  );
}

export function NewItemScreen(): ReactElement {
  const { categoryId } = useLocalSearchParams<{ categoryId?: string }>();
  const [firstCategory] = useChecklistCategories();
  const { dependencies } = useServices();
  const [id] = useState(() => dependencies.createId());
  const item = {
    ...DEFAULT_FIELDS.weddingItem,
    title: '',
    categoryId: categoryId ?? firstCategory?.id ?? '',
  };
  return <ItemEditor id={id} item={item} isNew />;
}

export function EditItemScreen(): ReactElement {
  const { t } = useTranslator();
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useRecords((records) => records.weddingItem.get(id));
  if (!item) return <MissingRecordScreen title={t('wedding.editItem')} message={t('wedding.itemMissing')} />;
  return <ItemEditor key={id} id={id} item={item} isNew={false} />;
}
