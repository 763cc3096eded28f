import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { backend, DEMO_PASSWORD, receiveLink, renderApp } from './renderApp';

function signInWithReturnKey() {
  fireEvent.changeText(screen.getByLabelText('E-mail'), backend.emails.teacher);
  fireEvent.changeText(screen.getByLabelText('Password'), DEMO_PASSWORD);
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
}

test('the return key moves from the e-mail address to the password', async () => {
  await renderApp('visitor', '/sign-in');

  fireEvent(screen.getByLabelText('E-mail'), 'submitEditing');

  const focusedInput = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Password');
});

test('the return key in the password field signs in', async () => {
  const { getScreenName } = await renderApp('visitor', '/sign-in');

  signInWithReturnKey();

  await waitFor(() => expect(getScreenName()).toBe('Today'));
});

test('a link that starts the app opens after sign-in', async () => {
  const { getScreenName } = await renderApp('visitor', '/profile');
  fireEvent.press(screen.getByText('Sign in'));

  signInWithReturnKey();

  await waitFor(() => expect(getScreenName()).toBe('Profile'));
});

test('a link that the running app receives opens after sign-in', async () => {
  const { getScreenName } = await renderApp('visitor', '/sign-in');
  await receiveLink(`${backend.url}/profile`);

  signInWithReturnKey();

  await waitFor(() => expect(getScreenName()).toBe('Profile'));
});

test('a sign-in link that leads to a join code still asks before joining', async () => {
  await renderApp('visitor', `/sign-in?next=/join/${backend.pathValues.joinCode}`);

  signInWithReturnKey();

  await screen.findByText('Use another account');
  expect(screen.getByRole('button', { name: 'Join' })).toBeTruthy();
});

test('a link with a malformed escape sequence starts the app at the welcome screen', async () => {
  const { getScreenName } = await renderApp('visitor', '/join/%E0%A4%A');

  expect(getScreenName()).toBe('Welcome');
});
