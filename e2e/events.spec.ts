import { movePosition } from '../src/engine/geometry/spherical';
import { HOUR_MS } from '../test/community/fixtures';
import { checkAccessibility } from './support/accessibility';
import {
  addEventAhead,
  confirmDialog,
  getButton,
  getMarker,
  openTab,
  reportFromSheet,
} from './support/events';
import { expect, test } from './support/fixtures';

test('acceptance 4: a police check reaches another driver’s map and lasts 2 hours', async ({
  openDriver,
  server,
}) => {
  const [reporter, viewer] = await Promise.all([openDriver(), openDriver()]);
  await reporter.signIn();
  const startTimeMs = Date.now();

  await reportFromSheet(reporter, 'police_check');

  await expect(getMarker(viewer, 'police_check')).toBeAttached({ timeout: 5000 });
  const [event] = await server.fetchEvents(await reporter.getPose());
  const reportTimeMs = Date.parse(event.expires_at) - 2 * HOUR_MS;
  expect(reportTimeMs).toBeGreaterThanOrEqual(startTimeMs);
  expect(reportTimeMs).toBeLessThanOrEqual(Date.now());
});

test('acceptance 6: three “Not there” votes remove an event from the map and the list', async ({
  openDriver,
  server,
}) => {
  const voters = await Promise.all([openDriver(), openDriver(), openDriver()]);
  const [firstVoter, secondVoter] = voters;
  await addEventAhead(server, firstVoter, { type: 'accident' });

  for (const [voteCount, voter] of voters.entries()) {
    await voter.signIn();
    await getMarker(voter, 'accident').click();
    await getButton(voter, `Not there · ${voteCount}`).click();
  }

  for (const voter of voters) {
    await expect(getMarker(voter, 'accident')).not.toBeAttached();
  }
  await getButton(secondVoter, 'Close').last().click();
  await openTab(secondVoter, 'events');
  await expect(secondVoter.page.getByText('No events nearby')).toBeVisible();
});

test('acceptance 7: the author sees Delete instead of the votes, and it removes the event', async ({
  openDriver,
  server,
}) => {
  const driver = await openDriver();
  const position = await driver.getPoseAhead(100);
  await driver.signIn();
  await server.reportEvent(driver.email, { type: 'hazard', ...position });

  await getMarker(driver, 'hazard').click();
  await expect(getButton(driver, 'Delete')).toBeVisible();
  await expect(getButton(driver, /Still there|Not there/)).toHaveCount(0);
  await checkAccessibility(driver.page, 'event detail');
  await getButton(driver, 'Delete').click();
  await confirmDialog(driver, 'Delete this event?', 'Delete');

  await expect(getMarker(driver, 'hazard')).not.toBeAttached();
  await expect.poll(() => server.fetchEvents(position)).toEqual([]);
});

test('acceptance 8: a closure 100 m from an active one confirms it', async ({
  openDriver,
  server,
}) => {
  const driver = await openDriver();
  await driver.signIn();
  const closure = await addEventAhead(server, driver, { type: 'closure', distanceM: 100 });

  await reportFromSheet(driver, 'closure');

  await expect(driver.page.getByText(driver.texts.events.toasts.confirmed)).toBeVisible();
  await expect(getMarker(driver, 'closure')).toHaveCount(1);
  expect(await server.fetchEvents(closure)).toMatchObject([{ id: closure.id, confirms: 1 }]);
});

test('acceptance 9: in airplane mode a cached camera alerts and the events are marked offline', async ({
  openDriver,
  server,
}) => {
  const driver = await openDriver();
  await driver.waitForCameras();
  await addEventAhead(server, driver, { type: 'road_works', distanceM: 950 });
  await driver.setSimulatorState({ isOffline: true });
  await driver.openApp();

  await driver.driveUntilVisible(driver.page.getByTestId('alert-card').getByText('Speed camera'));

  await openTab(driver, 'events');
  await expect(
    driver.page.getByRole('status').filter({ hasText: 'last known events' }),
  ).toContainText('offline');
  await expect(driver.page.getByTestId('event-row')).toContainText('Road works');
  await checkAccessibility(driver.page, 'events');
});

test('acceptance 11: the eleventh event in an hour shows the rate-limit message', async ({
  openDriver,
  server,
}) => {
  const driver = await openDriver();
  const position = await driver.getPose();
  await driver.signIn();
  for (let index = 1; index <= 10; index++) {
    await server.reportEvent(driver.email, {
      type: 'hazard',
      ...movePosition(position, 0, index * 400),
    });
  }

  await reportFromSheet(driver, 'accident');

  await expect(driver.page.getByText('Too many reports, try later')).toBeVisible();
  await expect(getMarker(driver, 'accident')).not.toBeAttached();
  expect(await server.fetchEvents(position)).toHaveLength(10);
});

test('a report made offline survives a restart and is sent on reconnect', async ({
  openDriver,
  server,
}) => {
  const driver = await openDriver();
  const position = await driver.getPose();
  await driver.signIn();
  await driver.setSimulatorState({ isOffline: true });
  await reportFromSheet(driver, 'road_works');

  await driver.openApp();
  await expect(getMarker(driver, 'road_works')).toBeAttached();
  await driver.setSimulatorState({ isOffline: false });

  await expect.poll(() => server.fetchEvents(position)).toMatchObject([{ type: 'road_works' }]);
});

test('“Still there?” after passing an event confirms it', async ({ openDriver, server }) => {
  const driver = await openDriver({ simulator: { speedKmh: 50 } });
  await driver.signIn();
  const event = await addEventAhead(server, driver, { type: 'hazard', distanceM: 200 });

  await driver.driveUntilVisible(driver.page.getByText('Still there?'));
  await getButton(driver, 'Still there').click();

  await expect.poll(() => server.fetchEvents(event)).toMatchObject([{ confirms: 1 }]);
});

test('a reported event receives its approach paths', async ({ openDriver, server }) => {
  const driver = await openDriver();
  const position = await driver.getPoseAhead(300);

  await server.reportEvent(`author-${driver.email}`, { type: 'hazard', ...position });

  await expect
    .poll(async () => (await server.fetchEvents(position))[0].approaches, { timeout: 30_000 })
    .not.toBeNull();
});
