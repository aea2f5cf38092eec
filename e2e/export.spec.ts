import { readFile } from 'node:fs/promises';

import type { Download } from '@playwright/test';
import type { Workbook } from 'exceljs';

import { listRowObjects, readWorkbook } from '@/dev/testing/readWorkbook';
import { getYear, toInstant } from '@/lib/domain/dates';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { addPublishedCampaign } from './support/settlements';

const WORKBOOK_PATH = 'test-results/export.xlsx';

test.use({ locale: 'en-US' });

async function openExport(app: AppDriver): Promise<void> {
  await app.getTab('Settlements').click();
  await app.getButton('Export to Excel').click();
}

async function downloadFile(app: AppDriver, buttonName: string | RegExp): Promise<Download> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.getButton(buttonName).click(),
  ]);
  return download;
}

async function readDownload(download: Download): Promise<Workbook> {
  return readWorkbook(await readFile(await download.path()));
}

test('acceptance check 10: exporting May gives its three campaigns', async ({ app }) => {
  const year = getYear(app.getDate());
  await app.signIn();
  await app.addCampaign({ title: 'April review', deadline: `${year}-04-30` });
  await app.addCampaign({
    title: '연남 브런치 카페',
    kind: 'visit',
    status: 'visited',
    platforms: ['blog', 'instagram'],
    visitAt: toInstant(`${year}-05-01`, '08:30'),
    deadline: `${year}-05-08`,
    goodsValue: 70_000,
  });
  await addPublishedCampaign(app, {
    title: '=1+1 이벤트 ☕',
    agency: '리뷰랩',
    kind: 'article',
    platforms: ['blog'],
    publishDate: `${year}-05-15`,
    expectedPaymentDate: `${year}-05-25`,
  });
  await app.addCampaign({ title: 'Camping chair', kind: 'product', deadline: `${year}-05-31` });
  await app.addCampaign({ title: 'June review', deadline: `${year}-06-01` });

  await openExport(app);
  await app.getButton(/^From/).click();
  await app.pickDate(`${year}-05-01`);
  await app.getButton(/^To\b/).click();
  await app.pickDate(`${year}-05-31`);
  const download = await downloadFile(app, 'Export 8 rows');
  await download.saveAs(WORKBOOK_PATH);

  const workbook = await readWorkbook(await readFile(WORKBOOK_PATH));
  expect(listRowObjects(workbook.getWorksheet('Campaigns'))).toMatchObject([
    { Title: '연남 브런치 카페', 'Visit date': new Date(`${year}-05-01`), 'Goods value': 70_000 },
    { Title: '=1+1 이벤트 ☕', Fee: 50_000 },
    { Title: 'Camping chair' },
  ]);
});

test('a range without rows shows "Nothing to export"', async ({ app }) => {
  await app.signIn();
  await openExport(app);

  await expect(app.getText('Nothing to export', { exact: true })).toBeVisible();
  await expect(app.getButton('Export')).toBeDisabled();
});

test('only the chosen sheets are exported, without a connection', async ({ app, page }) => {
  await app.signIn();
  await app.setOffline(true);
  await addPublishedCampaign(app, { title: 'Vegan bakery' });
  await openExport(app);

  await page.getByRole('checkbox', { name: 'Sponsorship progress' }).click();
  const workbook = await readDownload(await downloadFile(app, 'Export 2 rows'));

  expect(workbook.worksheets.map((sheet) => sheet.name)).toEqual(['Campaigns', 'Settlements']);
});
