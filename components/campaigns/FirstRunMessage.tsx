import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { StateMessage } from '@/components/ui/StateMessage';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { EVENT_ICONS, EVENT_TONES } from '@/lib/theme/eventAppearance';

const TILES = (['visit', 'deadline', 'payment'] as const).map((type) => ({
  icon: EVENT_ICONS[type],
  tone: EVENT_TONES[type],
}));

export function FirstRunMessage(): ReactElement {
  const { t } = useTranslator();
  return (
    <StateMessage
      tiles={TILES}
      title={t('campaignList.firstRunTitle')}
      message={t('campaignList.firstRunMessage')}
    >
      <Button icon="creation" label={t('campaignList.importWithAi')} onPress={() => router.push('/import')} />
      <Button
        variant="secondary"
        label={t('campaignList.add')}
        onPress={() => router.push('/campaign/new')}
      />
    </StateMessage>
  );
}
