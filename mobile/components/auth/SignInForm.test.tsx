import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { Providers } from '@/navigation/Providers';
import { appStore } from '@/store/appStore';
import { httpStandIn, NO_REPLY } from '@/test/httpStandIn';
import { ASHA, tokensFor } from '@/test/session';

import { SignInForm } from './SignInForm';

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

async function askForCode() {
  httpStandIn.on('POST /auth/request-code', () => ({}));
  httpStandIn.on('POST /auth/verify', () => tokensFor(ASHA));
  fireEvent.changeText(screen.getByLabelText('Server address'), ' Quotes.Example.com/ ');
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), ASHA.email);
  press('Send code');
  return screen.findByLabelText('Code');
}

beforeEach(() => render(<SignInForm />, { wrapper: Providers }));

test('a release build asks for the server, and signs in there with a code in any digits', async () => {
  press('Send code');
  await screen.findByText('Enter an address such as quotes.company.com');
  expect(httpStandIn.requests).toEqual([]);
  httpStandIn.on('GET /me', () => ASHA);

  fireEvent.changeText(await askForCode(), ' ૦૪૨ 917');
  press('Sign in');

  await waitFor(() => expect(appStore.getState().session.admin).toEqual(ASHA));
  expect(httpStandIn.sent('POST /auth/verify')).toMatchObject([
    { url: 'https://quotes.example.com/auth/verify', body: { email: ASHA.email, code: '042917' } },
  ]);
});

test('a connection lost just after the code was taken does not cost another code', async () => {
  httpStandIn.on('GET /me', () => NO_REPLY);
  fireEvent.changeText(await askForCode(), '042917');
  press('Sign in');
  await screen.findByText(/The server cannot be reached/);

  httpStandIn.on('GET /me', () => ASHA);
  press('Sign in');

  await waitFor(() => expect(appStore.getState().session.admin).toEqual(ASHA));
  expect(httpStandIn.sent('POST /auth/verify')).toHaveLength(1);
});
