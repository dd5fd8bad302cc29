import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/testing/accounts';
import type { SignedInCaller } from '../../dev/testing/api-caller';
import { FakeCamera } from '../../dev/testing/fake-camera';

const SCREENSHOT_VIEWPORTS = [
  { width: 360, height: 740 },
  { width: 430, height: 932 },
];

/** One phone: a browser context with its own storage, camera and connection. */
export class Phone {
  /** Uncaught errors, and requests to any host but the test server. Either fails the test. */
  readonly faults: string[] = [];
  camera: FakeCamera;

  private constructor(readonly page: Page) {}

  static async create(page: Page) {
    const phone = new Phone(page);
    page.on('pageerror', (error) => phone.faults.push(`Uncaught: ${error.stack}`));
    await page.context().route(/^https?:\/\/(?!127\.0\.0\.1[:/])/, (route) => {
      phone.faults.push(`Request left the machine: ${route.request().url()}`);
      return route.abort();
    });
    phone.camera = await FakeCamera.install(page);
    return phone;
  }

  // Screens lower in the stack stay in the page, so these match only what is visible.
  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string | RegExp) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  async submitSignIn(email: string, password = TEST_PASSWORD) {
    await this.getField('Email').fill(email);
    await this.getField('Password').fill(password);
    await this.tapButton('Sign in');
  }

  /** Fills in the server's set-password page. */
  async submitNewPassword(password: string, confirmation = password) {
    await this.getField('New password').fill(password);
    await this.getField('Repeat password').fill(confirmation);
    await this.tapButton('Set password');
  }

  /** Loads the app and signs in, ending on Home. */
  async signIn({ user }: SignedInCaller) {
    await this.page.goto('/');
    await this.submitSignIn(user.email);
    await expect(this.getButton('Start Session')).toBeVisible();
  }

  /**
   * Asserts that the current screen has no serious accessibility fault. With SCREENSHOT_DIRECTORY
   * set, also saves it there at both phone widths, light and dark.
   */
  async auditScreen(name: string) {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
    if (process.env.SCREENSHOT_DIRECTORY) await this.saveScreenshots(name);
  }

  private async saveScreenshots(name: string) {
    const initialViewport = this.page.viewportSize();
    for (const colorScheme of ['dark', 'light'] as const) {
      for (const viewport of SCREENSHOT_VIEWPORTS) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.setViewportSize(viewport);
        await this.page.waitForTimeout(200);
        const filename = `${name}-${viewport.width}-${colorScheme}.png`;
        await this.page.screenshot({ path: `${process.env.SCREENSHOT_DIRECTORY}/${filename}` });
      }
    }
    await this.page.setViewportSize(initialViewport);
  }
}
