import { useEffect } from 'react';

import { startWidgetUpdates } from '@/lib/store/widgetUpdates';

import { useServices } from './useServices';
import { useTranslator } from './useTranslator';

export function useWidgetUpdates(): void {
  const services = useServices();
  const { language } = useTranslator();
  useEffect(() => startWidgetUpdates(services, language), [services, language]);
}
