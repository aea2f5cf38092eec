import type { NotificationPermission } from '@/lib/reminders/pushGateway';

import type { AppDriver } from '../support/AppDriver';
import type { Scenes } from '../support/scenes';

/** Changes the permission as the system settings would, and returns to the app. */
export async function signInWithPermission(
  app: AppDriver,
  permission: NotificationPermission,
): Promise<void> {
  await app.signIn();
  await app.page.evaluate((value) => {
    window.duedam.standIns.pushGateway.permission = value;
    document.dispatchEvent(new Event('visibilitychange'));
  }, permission);
}

export const scenes: Scenes = {
  async prompt(app) {
    await signInWithPermission(app, 'undetermined');
    await app.addCampaign({ title: '연남 브런치 카페', deadline: app.getDate(5) });
    await app.getDialog().waitFor();
  },
  async denied(app) {
    await signInWithPermission(app, 'denied');
    await app.open('/settings');
  },
  async leadTime(app) {
    await signInWithPermission(app, 'undetermined');
    await app.open('/settings');
    await app.page.getByRole('button', { name: app.t('reminders.leadTime') }).click();
  },
};
