import { router, type Href } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createFakePlatform } from '../fakes/createFakePlatform';
import { advanceTime, renderApp } from '../renderApp';
import { FakeCommunityServer } from './FakeCommunityServer';
import { CAR_POSITION, VALID_CODE } from './fixtures';

/** Renders the app with the car parked near another driver's event, `event-1`, and opens `href`. */
export async function renderCommunity(href: Href, { isSignedIn = true } = {}) {
  const platform = createFakePlatform();
  platform.googleSignIn = { requestIdToken: async () => 'alice', signOut: async () => {} };
  const server = new FakeCommunityServer(platform.network);
  server.addEvent();
  const app = await renderApp({ platform });
  await act(async () => {
    app.services.stores.drive.setState({ position: CAR_POSITION, courseDeg: 0 });
    if (isSignedIn) await app.services.account.signInWithCode('alice@example.com', VALID_CODE);
    router.navigate(href);
  });
  await advanceTime(100);
  return { ...app, server };
}

/** Presses the last match, which is the one in a dialog when a dialog is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime(100);
}

export async function typeText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(100);
}
