import { expect, test } from '../support/fixtures';
import { openSearch } from '../support/navigation';
import { captureScreen } from '../support/screenshots';

const POSITION = { lat: 54.25, lon: 3.25 };

test('search', async ({ openDriver }) => {
  const driver = await openDriver();
  const { page, texts } = driver;
  const field = page.getByPlaceholder(texts.route.search.prompt);
  await openSearch(driver);
  await captureScreen(driver, 'search-empty');

  const releaseSearch = await driver.holdRequests('/places');
  await field.fill('old');
  await captureScreen(driver, 'search-loading');
  releaseSearch();

  await field.fill('al');
  await expect(page.getByRole('button', { name: 'Alderford Zoo' })).toBeVisible();
  await captureScreen(driver, 'search-results');

  await field.fill('qqxzy');
  await expect(page.getByText(texts.route.search.noResults.title)).toBeVisible();
  await captureScreen(driver, 'search-no-results');

  await driver.setSimulatorState({ isOffline: true });
  await field.fill('museum');
  await expect(page.getByText(texts.route.errors.offline.title)).toBeVisible();
  await captureScreen(driver, 'search-offline');
});

test('search-saved', async ({ openDriver }) => {
  const driver = await openDriver();
  const { page, texts } = driver;
  await driver.setStoreState('destinations', {
    home: { ...POSITION, name: 'Linden Street 14', address: 'Alderford' },
    recents: [
      { ...POSITION, name: 'Alderford Zoo', address: 'Hill Boulevard, Alderford' },
      {
        ...POSITION,
        name: 'Alderford Regional Center for Sports Medicine and Rehabilitation',
        address: 'University Avenue 118, building 2, College Hill, Alderford',
      },
    ],
  });
  await openSearch(driver);
  await captureScreen(driver, 'search-recents');

  await page.getByRole('button', { name: texts.route.search.clear, exact: true }).click();
  await captureScreen(driver, 'search-clear-recents');
  await page.getByRole('button', { name: texts.common.cancel }).last().click();

  await page.getByRole('button', { name: texts.route.search.home.edit }).click();
  await captureScreen(driver, 'search-edit-home');
});
