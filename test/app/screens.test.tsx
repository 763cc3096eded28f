import { describe, expect, test } from '@jest/globals';
import { getStateFromPath } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import { appFeatures } from '../../app/src/navigation/appFeatures';
import { publicScreens } from '../../app/src/navigation/publicScreens';
import type { Audience } from '../../app/src/session/useSession';
import { fillPlaceholders, SCREEN_VISITS } from '../support/screenVisits';
import { backend, renderApp } from './renderApp';

const visitsByAudience = Object.entries(SCREEN_VISITS) as [Audience, string[]][];

/** A browser shows a string outside <Text>, but a phone does not. */
function findUnwrappedText(node): string[] {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(findUnwrappedText);
}

test('every registered screen has a visit', () => {
  const screens = [...publicScreens, ...appFeatures.flatMap((feature) => feature.screens)];

  const visitedNames = visitsByAudience.flatMap(([audience, paths]) => {
    const entries = screens
      .filter(({ audiences }) => audiences.includes(audience))
      .map(({ name, path }) => [name, path]);
    return paths.map(
      (path) => getStateFromPath(path, { screens: Object.fromEntries(entries) })?.routes[0]?.name,
    );
  });

  expect(screens.map(({ name }) => name).filter((name) => !visitedNames.includes(name))).toEqual([]);
});

describe.each(visitsByAudience)('as %s', (audience, paths) => {
  test.each(paths)('%s renders its data in Polish', async (path) => {
    const { crashes } = await renderApp(audience, fillPlaceholders(path, backend.pathValues), 'pl');

    expect(crashes).toEqual([]);
    expect([screen.toJSON()].flat().flatMap(findUnwrappedText)).toEqual([]);
    expect(screen.queryAllByText(/^(Spróbuj ponownie|Jesteś offline)$|\{\{/)).toHaveLength(0);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
  });
});
