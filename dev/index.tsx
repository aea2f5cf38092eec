import { registerRootComponent } from 'expo';
import { router } from 'expo-router';

import { AppRoot } from '@/components/shell/AppRoot';
import { createServices, type Services } from '@/lib/store/services';

import { createStandIns } from './standIns/createStandIns';

const API_BASE_URL =
  window.duedamApiBaseUrl ?? process.env.EXPO_PUBLIC_API_BASE_URL ?? 'http://127.0.0.1:8080';

async function createPreviewServices(): Promise<Services> {
  const standIns = await createStandIns(API_BASE_URL);
  const services = createServices(standIns);
  window.duedam = { services, standIns, router };
  return services;
}

// Phones break Korean lines between words and draw no scroll bars; a browser must be told to.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>body { word-break: keep-all } * { scrollbar-width: none }</style>',
);
registerRootComponent(() => <AppRoot createServices={createPreviewServices} />);
