import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { type DemoAccount, demoAccountLabels } from '../../dev/demoAccountLabels';
import { API_URL, APP_URL } from './addresses';

type Role = Parameters<Page['getByRole']>[0];

export function generateEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** One installation of the app, in a browser context of its own. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Screens lower in the stack stay in the document, so every query is limited to the visible one. */
  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getByRole('button', name).click();
  }

  async openTab(name: string) {
    await this.getByRole('tab', name).click();
  }

  async fillField(label: string, text: string) {
    await this.getByRole('textbox', label).fill(text);
  }

  /** Moves fingers through eight steps, at the positions that `getTouchPoints` returns. */
  async performTouchGesture(getTouchPoints: (step: number) => { x: number; y: number }[]) {
    const session = await this.page.context().newCDPSession(this.page);
    for (let step = 0; step < 8; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: getTouchPoints(step),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  async swipeLeft(target: Locator) {
    const { x, y, width, height } = (await target.boundingBox())!;
    await this.performTouchGesture((step) => [
      { x: x + width * (0.9 - step / 10), y: y + height / 2 },
    ]);
  }

  /** Completes an open date or time dialog with `YYYY-MM-DD` or `HH:mm`. */
  async completePicker(value: string) {
    await this.page.getByLabel(/^Choose a (date|time)$/).fill(value);
    await this.pressButton('Done');
  }

  async acceptDisclaimer() {
    await this.page.goto('/');
    await this.getByRole('checkbox', 'I understand').click();
    await this.pressButton('Continue');
  }

  async requestCode(email: string): Promise<string> {
    await this.fillField('Email address', email);
    await this.pressButton('Email me a code');
    await expect(this.getByRole('textbox', 'Six-digit code')).toBeVisible();
    const response = await this.page.request.get(`${API_URL}/dev/sign-in-codes`, {
      params: { email },
    });
    return (await response.json()).code;
  }

  /** From Sign in, opens a private copy of a demo account. The same `email` opens the same copy. */
  async openDemoAccount(account: DemoAccount, email = generateEmail()) {
    await this.page.route(
      '**/dev/demo-sessions',
      (route) => route.continue({ postData: { account, email } }),
      { times: 1 },
    );
    await this.pressButton(demoAccountLabels[account]);
    return email;
  }

  /** Goes from a fresh installation to Home, and returns the account's email address. */
  async signIn(account: DemoAccount, email = generateEmail()) {
    await this.acceptDisclaimer();
    await this.openDemoAccount(account, email);
    const setupButton = this.getByRole('button', 'Get started');
    const homeButton = this.getByRole('button', 'Flare now');
    await expect(setupButton.or(homeButton)).toBeVisible();
    if (await setupButton.isVisible()) await this.waitForPush(() => setupButton.click());
    await expect(homeButton).toBeVisible();
    return email;
  }

  /** Runs `action`, then waits until the server has answered the push that it causes. */
  async waitForPush(action: () => Promise<void>) {
    await Promise.all([
      this.page.waitForResponse(
        (response) => response.url().endsWith('/sync') && response.request().method() === 'POST',
      ),
      action(),
    ]);
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Relaunches the app. A phone holds the app's own files, so they load even while offline. */
  async restart(path = '/') {
    // Chromium treats a page served by a route as public, and so blocks its calls to loopback.
    await this.page.context().grantPermissions(['local-network-access']);
    await this.page.route(`${APP_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.goto(path);
  }
}
