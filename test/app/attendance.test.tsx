import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

test('a teacher takes attendance on a phone in three taps', async () => {
  await renderApp('teacher', '/today');

  fireEvent.press((await screen.findAllByRole('button', { name: /Hip-hop Start/ }))[0]!);
  fireEvent.press(await screen.findByText('All present'));
  fireEvent.press(await screen.findByText(/^Save/));

  expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
});
