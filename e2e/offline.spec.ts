import { expect, test } from './fixtures';
import { TOURS } from './tours';

for (const { feature, testIds } of TOURS) {
  test(`the ${feature} screens open in airplane mode`, async ({ app, page, context }) => {
    await app.launch('large');
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);

    await app.press(...testIds);

    await expect(page.getByText('Something went wrong')).toBeHidden();
  });
}
