import { screen } from 'expo-router/testing-library';

import { createErrorResponse } from '../../../test/community/fixtures';
import { pressControl, renderCommunity, typeText } from '../../../test/community/renderCommunity';
import { advanceTime } from '../../../test/renderApp';

const GUEST = { isSignedIn: false };

async function requestCode(email = 'alice@example.com') {
  await typeText('Email', email);
  await pressControl('Send code');
}

test('a malformed address is refused beside the field, without a request', async () => {
  const { server } = await renderCommunity('/sign-in', GUEST);

  await requestCode('alice@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('a wrong code shows an inline error and empties the field', async () => {
  await renderCommunity('/sign-in', GUEST);
  await requestCode();

  await typeText('Code', '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
});

test('a pasted code signs in and returns to the event that the guest came from', async () => {
  const app = await renderCommunity('/event/event-1', GUEST);
  await pressControl(/Still there/);
  await requestCode();

  await typeText('Code', '123 456');

  expect(app.services.stores.session.getState().user?.id).toBe('alice');
  expect(app.getPathname()).toBe('/event/event-1');
});

test('a new code can be requested after the countdown', async () => {
  const { server } = await renderCommunity('/sign-in', GUEST);
  await requestCode();
  expect(screen.getByText('Resend code in 30 s')).toBeOnTheScreen();

  await advanceTime(30_000);
  await pressControl('Resend code');

  expect(server.getRequests('POST /auth/code')).toHaveLength(2);
});

test('when SMTP is down, the screen says so and keeps the address', async () => {
  const { server } = await renderCommunity('/sign-in', GUEST);
  server.interceptors.set('POST /auth/code', () => createErrorResponse(503, 'mail_unavailable'));

  await requestCode();

  expect(screen.getByRole('alert')).toHaveTextContent(/We can’t send email right now/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('alice@example.com');
});

test('when Google is down, the screen says so and the guest stays a guest', async () => {
  const { server, services } = await renderCommunity('/sign-in', GUEST);
  server.interceptors.set('POST /auth/google', () =>
    createErrorResponse(503, 'google_unavailable'),
  );

  await pressControl('Continue with Google');

  expect(screen.getByRole('alert')).toHaveTextContent(/Google sign-in isn’t available/);
  expect(services.stores.session.getState().user).toBeNull();
});

test('a long-pressed point survives the sign-in', async () => {
  await renderCommunity('/sign-in?next=report&lat=51.3445&lon=12.37', GUEST);

  await pressControl('Continue with Google');

  expect(screen.getByText(/On the map, 500\sm from you/)).toBeOnTheScreen();
});
