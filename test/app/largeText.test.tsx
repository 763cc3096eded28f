import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderApp } from './renderApp';

function renderWithLargeText(path: string) {
  Dimensions.set({ window: { width: 360, height: 740, scale: 2, fontScale: 2 } });
  return renderApp('teacher', path);
}

test('with large text, a class shows its times above its name', async () => {
  await renderWithLargeText('/week');

  expect(await screen.findAllByText(/^\d\d:\d\d–\d\d:\d\d Hip-hop Start$/)).not.toHaveLength(0);
});

test('with large text, a pinned header grows to 130% at most', async () => {
  await renderWithLargeText('/week');

  expect(await screen.findByRole('heading', { name: 'Week' })).toHaveProp('maxFontSizeMultiplier', 1.3);
});
