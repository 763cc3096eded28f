import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Modal } from 'react-native';
import { backend, receiveLink, renderApp } from './renderApp';

let backListeners: (() => boolean)[] = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
});

afterEach(() => jest.mocked(BackHandler.addEventListener).mockRestore());

/** Like Android, calls the listeners from the latest until one handles the press. */
function pressBackButton() {
  return act(async () => void backListeners.findLast((listener) => listener()));
}

async function openLocationForm() {
  const app = await renderApp('admin', '/locations');
  fireEvent.press(screen.getAllByLabelText(/^More actions/)[0]!);
  fireEvent.press(screen.getByText('Edit'));
  await screen.findByLabelText('Address');
  return app;
}

test('a menu item opens a dialog without a native modal, which iOS would refuse', async () => {
  await openLocationForm();

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('a dialog hides its screen from screen readers', async () => {
  await openLocationForm();

  expect(screen.queryByLabelText('Add location')).toBeNull();
});

test('the back button closes a dialog and keeps its screen', async () => {
  await openLocationForm();

  await pressBackButton();

  expect(screen.getByLabelText('Add location')).toBeOnTheScreen();
});

test('the back button asks before it discards typed text', async () => {
  await openLocationForm();
  fireEvent.changeText(screen.getByLabelText('Address'), 'Nowa 1');

  await pressBackButton();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the back button closes only the topmost dialog', async () => {
  await openLocationForm();
  fireEvent.changeText(screen.getByLabelText('Address'), 'Nowa 1');
  await pressBackButton();

  await pressBackButton();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Nowa 1');
});

test('a dialog does not cover a screen that a link opens', async () => {
  const { waitUntilIdle } = await openLocationForm();

  await receiveLink(`${backend.url}/profile`);
  await waitUntilIdle();

  expect(screen.getByText('Sign out')).toBeOnTheScreen();
});

test('a dialog returns with its typed text when its screen does', async () => {
  const { waitUntilIdle } = await openLocationForm();
  fireEvent.changeText(screen.getByLabelText('Address'), 'Nowa 1');
  await receiveLink(`${backend.url}/profile`);

  await pressBackButton();
  await waitUntilIdle();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Nowa 1');
});

test('a row of a dialog opens a screen', async () => {
  const { getScreenName, waitUntilIdle } = await renderApp('teacher', '/more');
  fireEvent.press(screen.getByLabelText(/Switch school or role/));

  fireEvent.press(screen.getByText(/^Join/));
  await waitUntilIdle();

  expect(getScreenName()).toBe('Join');
});

test('a session that ends under an open dialog leads to the welcome screen', async () => {
  const { services, crashes, getScreenName, waitUntilIdle } = await renderApp('teacher', '/more');
  fireEvent.press(screen.getByLabelText(/Switch school or role/));

  await act(() => services.session.signOut());
  await waitUntilIdle();

  expect(crashes).toEqual([]);
  expect(getScreenName()).toBe('Welcome');
});

test('a confirmation closes when the session ends', async () => {
  const { services, waitUntilIdle } = await renderApp('admin', '/locations');
  fireEvent.press(screen.getAllByLabelText(/^More actions/)[0]!);
  fireEvent.press(screen.getByText('Delete'));

  await act(() => services.session.signOut());
  await waitUntilIdle();

  expect(screen.getByText('Sign in')).toBeOnTheScreen();
});
