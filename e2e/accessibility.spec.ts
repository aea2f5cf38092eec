import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { listScenes, waitForLayout } from './support/scenes';

for (const [name, showScene] of listScenes()) {
  test(`axe finds no violation in ${name}`, async ({ app, page }) => {
    await showScene(app);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      );
      expect(findings, colorScheme).toEqual([]);
    }
  });
}
