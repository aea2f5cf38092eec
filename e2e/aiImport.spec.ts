import {
  analyseText,
  deliverShare,
  enterText,
  exhaustDailyLimit,
  scriptModelReply,
  submitText,
} from './support/aiImport';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const ANNOUNCEMENT = 'Selected! Visit 6/20, post blog review by 6/27, fee 50,000 won';
const RULES_NOTICE = 'Rule-based, no AI';

test.use({ locale: 'en-US', permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteAndAnalyse(app: AppDriver): Promise<void> {
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), ANNOUNCEMENT);
  await app.getButton('Import with AI').click();
  await app.getButton('Paste').click();
  await app.getButton('Analyse').click();
}

async function expectAnnouncedDraft(app: AppDriver): Promise<void> {
  await expect(app.getButton(/^Visit\b.*Jun 20/)).toBeVisible();
  await expect(app.getButton(/^Deadline\b.*Jun 27/)).toBeVisible();
  await expect(app.getField('Fee')).toHaveValue(/^50,?000$/);
  await expect(app.page.getByRole('checkbox', { name: 'Blog' })).toBeChecked();
  await expect(app.page.getByTestId('source-deadline')).toContainText('6/27');
}

test('acceptance check 3: the rule extractor reads a pasted announcement', async ({ app }) => {
  await app.signIn();
  await pasteAndAnalyse(app);
  await expectAnnouncedDraft(app);
  await expect(app.getText(RULES_NOTICE)).toBeVisible();
});

test('acceptance check 3: the model extractor reads a pasted announcement', async ({ app }) => {
  const year = app.getDate().slice(0, 4);
  await app.signIn();
  await scriptModelReply(app, {
    content: JSON.stringify({
      kind: 'visit',
      platforms: ['blog'],
      visitDate: `${year}-06-20`,
      deadline: `${year}-06-27`,
      fee: 50_000,
      sources: [{ field: 'deadline', text: 'by 6/27' }],
    }),
  });
  await pasteAndAnalyse(app);
  await expectAnnouncedDraft(app);
  await expect(app.getText(RULES_NOTICE)).toBeHidden();
});

test('acceptance check 4: text shared to the running app opens AI Import prefilled', async ({ app }) => {
  await app.signIn();
  await deliverShare(app, { type: 'text', text: ANNOUNCEMENT });
  await expect(app.getField('Announcement')).toHaveValue(ANNOUNCEMENT);
});

test('acceptance check 4: text that starts the app opens AI Import prefilled, above Home', async ({
  app,
  page,
}) => {
  await app.signIn();
  await page.addInitScript((text) => (window.duedamLaunchShare = { type: 'text', text }), ANNOUNCEMENT);
  await app.launch();
  await expect(app.getField('Announcement')).toHaveValue(ANNOUNCEMENT);
  await app.getButton('Back').click();
  await expect(app.getButton('Import with AI')).toBeVisible();
});

test('acceptance check 4: text shared while signed out is prefilled after signing in', async ({
  app,
  page,
}) => {
  await page.addInitScript((text) => (window.duedamLaunchShare = { type: 'text', text }), ANNOUNCEMENT);
  await app.launch('/import');
  await expect(app.getField(app.t('signIn.email'))).toBeVisible();
  const response = await page.request.post(`${app.apiUrl}/dev/sessions`, { data: { email: app.email } });
  await page.evaluate(
    (session) => window.duedam.services.session.getState().startSession(session),
    await response.json(),
  );
  await expect(app.getField('Announcement')).toHaveValue(ANNOUNCEMENT);
});

test('acceptance check 5: Analyse is disabled in airplane mode', async ({ app }) => {
  await app.signIn();
  await enterText(app, ANNOUNCEMENT);
  await app.setOffline(true);
  await expect(app.getButton('Analyse')).toBeDisabled();
  await expect(app.getText('Needs connection')).toBeVisible();
});

test('a shared image is refused', async ({ app }) => {
  await app.signIn();
  await deliverShare(app, { type: 'file' });
  await expect(app.getText('Only text can be analysed')).toBeVisible();
});

test('an edited draft survives a restart and is saved to the server', async ({ app, otherDevice }) => {
  await app.signIn();
  await analyseText(app, ANNOUNCEMENT);
  await app.getField('Title').fill('Café Ondo');
  await app.launch('/import');
  await expect(app.getField('Title')).toHaveValue('Café Ondo');
  await app.getButton('Save').click();
  await expect(app.page).toHaveURL(/\/campaign\//);
  await app.waitForSync();

  await otherDevice.signIn({ email: app.email });
  const campaigns = await otherDevice.page.evaluate(() => [
    ...window.duedam.services.records.getState().records.campaign.values(),
  ]);
  expect(campaigns).toMatchObject([
    { title: 'Café Ondo', status: 'selected', source: 'ai_paste', guideText: ANNOUNCEMENT },
  ]);
});

test('unreadable model output gives an empty draft', async ({ app }) => {
  await app.signIn();
  await scriptModelReply(app, { content: 'I am not sure.' });
  await analyseText(app, ANNOUNCEMENT);
  await expect(app.getText("Couldn't read dates – please fill them in")).toBeVisible();
});

test('the 31st analysis of a day shows the daily limit', async ({ app }) => {
  await app.signIn();
  await exhaustDailyLimit(app);
  await submitText(app, ANNOUNCEMENT);
  await expect(app.getText(/daily limit of 30/)).toBeVisible();
});
