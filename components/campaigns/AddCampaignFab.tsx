import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Fab } from '@/components/ui/Fab';
import { useActionMenu } from '@/hooks/ui/useActionMenu';
import { useTranslator } from '@/hooks/ui/useTranslator';
import type { DateString } from '@/lib/domain/dates';

/** `date` is filled in on the campaign form. */
export function AddCampaignFab({ date }: { date?: DateString }): ReactElement {
  const { t } = useTranslator();
  const openActionMenu = useActionMenu();

  function openMenu(): void {
    openActionMenu([
      {
        label: t('campaignList.addManually'),
        icon: 'pencil-outline',
        onPress: () => router.push(date ? `/campaign/new?date=${date}` : '/campaign/new'),
      },
      { label: t('campaignList.addByImport'), icon: 'creation', onPress: () => router.push('/import') },
    ]);
  }

  return <Fab label={t('campaignList.add')} onPress={openMenu} />;
}
