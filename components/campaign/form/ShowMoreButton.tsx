import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTranslator } from '@/hooks/ui/useTranslator';

export function ShowMoreButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslator();
  return (
    <Button
      variant="text"
      icon="chevron-down"
      isCompact
      label={t('campaignForm.showMore')}
      onPress={onPress}
    />
  );
}
