import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Journal } from '../../app/src/offline/journal';
import { renderApp } from './renderApp';

test('a teacher takes attendance on a phone in three taps', async () => {
  await renderApp('teacher', '/today');

  fireEvent.press((await screen.findAllByRole('button', { name: /Hip-hop Start/ }))[0]!);
  fireEvent.press(await screen.findByText('All present'));
  fireEvent.press(await screen.findByText(/^Save/));

  expect(await screen.findByText(/^Sent/)).toBeOnTheScreen();
});

test('a user without a membership is told of refused marks', async () => {
  const { services } = await renderApp('visitor', '/');
  const { session, platform } = services;
  await act(() =>
    session.register({
      displayName: 'Olga Lis',
      email: `${platform.generateId()}@example.com`,
      password: 'zielony-parasol-7',
    }),
  );
  const classId = platform.generateId();
  const markedAt = new Date().toISOString();

  await new Journal(platform.storage, session.store.getState().account!.id).addRecord(
    {
      batchId: platform.generateId(),
      membershipId: platform.generateId(),
      markedClass: { id: classId, groupName: 'Balet', date: '2027-01-19', startTime: '17:00' },
      savedAt: markedAt,
      unsentMarks: [
        { classId, childId: platform.generateId(), status: 'present', markedAt, isAllPresent: false },
      ],
      refusedMarks: [],
    },
    {},
  );

  expect(await screen.findByText(/^1 .*not saved/)).toBeOnTheScreen();
});
