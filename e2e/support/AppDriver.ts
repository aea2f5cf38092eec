import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { addDays, getMonth, getSeoulDate, type DateString, type TimeString } from '@/lib/domain/dates';
import type { CampaignFields, Edit, Language } from '@/lib/domain/records';
import { getTranslator, type Translate, type Translator } from '@/lib/i18n/translator';

interface SignInOptions {
  /** Defaults to a new address, so that every test has its own account. */
  email?: string;
  hasSampleData?: boolean;
}

/** Drives one device: a browser page that runs the dev entry point against the Go dev server. */
export class AppDriver {
  readonly apiUrl = process.env.E2E_API_URL as string;
  readonly previewUrl = process.env.E2E_PREVIEW_URL as string;
  readonly translator: Translator;
  readonly t: Translate;
  email = `${randomUUID().slice(0, 8)}@example.com`;

  constructor(
    readonly page: Page,
    language: Language,
  ) {
    this.translator = getTranslator(language);
    this.t = this.translator.t;
  }

  /** Returns the Seoul date `dayCount` days from today. */
  getDate(dayCount = 0): DateString {
    return addDays(getSeoulDate(Date.now()), dayCount);
  }

  /** Loads the app at `path`, as a cold start does. */
  async launch(path = '/'): Promise<void> {
    await this.page.addInitScript((apiUrl) => (window.duedamApiBaseUrl = apiUrl), this.apiUrl);
    await this.page.goto(this.previewUrl + path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Launches the app and starts a session without the sign-in screen. */
  async signIn({ email = this.email, hasSampleData = false }: SignInOptions = {}): Promise<void> {
    this.email = email;
    const response = await this.page.request.post(`${this.apiUrl}/dev/sessions`, {
      data: { email, hasSampleData },
    });
    await expect(response).toBeOK();
    await this.launch('/sign-in');
    await this.page.evaluate(
      (session) => window.duedam.services.session.getState().startSession(session),
      await response.json(),
    );
    await this.getTab(this.t('shell.homeTab')).waitFor();
    await this.waitForSync();
  }

  /** Navigates inside the running app. */
  async open(path: string): Promise<void> {
    await this.page.evaluate((href) => window.duedam.router.navigate(href), path);
  }

  async saveEdits(edits: Edit[]): Promise<void> {
    await this.page.evaluate((values) => window.duedam.services.records.getState().saveEdits(values), edits);
  }

  /** Saves a campaign without the form and returns its id. */
  async addCampaign(fields: Partial<CampaignFields> & { title: string }): Promise<string> {
    const id = randomUUID();
    await this.saveEdits([{ entity: 'campaign', id, operation: 'upsert', fields }]);
    return id;
  }

  async waitForSync(): Promise<void> {
    await this.page.waitForFunction(() => {
      const { pendingCount, isSyncing, lastSyncedAt } = window.duedam.services.sync.getState();
      return pendingCount === 0 && !isSyncing && lastSyncedAt !== null;
    });
  }

  /** Airplane mode. The app's own files still load, as they do on a phone. */
  async setOffline(isOffline: boolean): Promise<void> {
    const previewPattern = `${this.previewUrl}/**`;
    if (isOffline) {
      await this.page.route(previewPattern, async (route) => {
        const response = await fetch(route.request().url());
        await route.fulfill({
          contentType: response.headers.get('content-type') ?? undefined,
          body: Buffer.from(await response.arrayBuffer()),
        });
      });
    } else {
      await this.page.unroute(previewPattern);
    }
    await this.page.context().setOffline(isOffline);
  }

  /** Screens under the current one stay in the page, so text is matched only where it is visible. */
  getText(text: string | RegExp, options?: { exact?: boolean }): Locator {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getTab(name: string): Locator {
    return this.page.getByRole('tab', { name });
  }

  /** The topmost sheet or confirmation dialog. */
  getDialog(): Locator {
    return this.page.getByRole('dialog').last();
  }

  /** Chooses `date` in the open date picker. */
  async pickDate(date: DateString): Promise<void> {
    const monthGrid = this.page.getByTestId(/^picker-month-/);
    const getShownMonth = async (): Promise<string> =>
      ((await monthGrid.getAttribute('data-testid')) ?? '').slice(-7);
    for (let month = await getShownMonth(); month !== getMonth(date); month = await getShownMonth()) {
      await this.getButton(month < getMonth(date) ? 'Picker: next month' : 'Picker: previous month').click();
    }
    await this.page.getByTestId(`picker-date-${date}`).click();
    await this.confirmPicker();
  }

  /** Chooses `time`, a multiple of ten minutes, in the open time picker. */
  async pickTime(time: TimeString): Promise<void> {
    await this.page.getByTestId(`picker-hour-${time.slice(0, 2)}`).click();
    await this.page.getByTestId(`picker-minute-${time.slice(3)}`).click();
    await this.confirmPicker();
  }

  private async confirmPicker(): Promise<void> {
    await this.getDialog()
      .getByRole('button', { name: this.t('common.confirm'), exact: true })
      .click();
  }
}
