import { useEffect } from 'react';

import { useServices } from '@/hooks/data/useServices';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { startWidgetUpdates } from '@/lib/store/widgetUpdates';

export function useWidgetUpdates(): void {
  const services = useServices();
  const { language } = useTranslator();
  useEffect(() => startWidgetUpdates(services, language), [services, language]);
}
