import { join } from 'node:path';
import type { Page, TestInfo } from '@playwright/test';
import { getKeyTestIds } from '../test/keys';

const SHEET_ANIMATION_TIMEOUT_MS = 500;

/** Drives the preview as a user does. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly testInfo: TestInfo,
  ) {}

  /** Opens Home with the named data from dev/sampleData, or after onboarding with none. */
  async launch(data?: 'sample' | 'large') {
    await this.page.goto(data ? `/?data=${data}` : '/');
    if (!data) await this.press('onboarding-submit');
    await this.getElement('home-tile-calculators').waitFor();
  }

  /** Locates `testId` in the top layer, skipping covered screens and sheets. */
  getElement(testId: string) {
    return this.page.locator(`[data-testid="${testId}"]:not([aria-hidden="true"] *)`);
  }

  async press(...testIds: string[]) {
    for (const testId of testIds) await this.getElement(testId).first().click();
  }

  /** Presses the control whose accessible name is `name`. */
  async pressByName(name: string | RegExp, role: 'button' | 'radio' | 'switch' = 'button') {
    await this.page.getByRole(role, { name, exact: true }).first().click();
  }

  /** See `getKeyTestIds` for the notation of `keys`. */
  async pressKeys(keys: string) {
    await this.press(...getKeyTestIds(keys));
  }

  async pickDate(fieldTestId: string, date: string) {
    await this.press(fieldTestId);
    await this.getElement('date-input').fill(date);
    await this.press('date-submit');
  }

  async captureScreenshot(name: string) {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? this.testInfo.outputDir;
    await this.page.waitForTimeout(SHEET_ANIMATION_TIMEOUT_MS);
    await this.page.screenshot({
      path: join(outputDirectory, `${name}.${this.testInfo.project.name}.png`),
    });
  }
}
