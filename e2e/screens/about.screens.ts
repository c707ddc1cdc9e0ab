import { expect, test } from '../support/fixtures';
import { openSearch } from '../support/navigation';
import { captureScreen } from '../support/screenshots';

for (const name of ['about', 'privacy', 'licenses', 'not-found']) {
  test(name, async ({ openDriver }) => {
    await captureScreen(await openDriver({ path: `/${name}` }), name);
  });
}

test('crash', async ({ openDriver }) => {
  const driver = await openDriver();
  await openSearch(driver);
  // The search screen cannot render without the list.
  await driver.setStoreState('destinations', { recents: undefined });
  await expect(driver.page.getByText(driver.texts.about.crash.title)).toBeVisible();
  await captureScreen(driver, 'crash');
});
