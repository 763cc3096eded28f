import type { Page } from '@playwright/test';
import { createRequire } from 'node:module';
import { arrangeScreenVisits } from '../support/screenArrangement';
import { fillPlaceholders, SCREEN_VISITS } from '../support/screenVisits';
import { waitForScreen } from './support/actions';
import { expect, LAPTOP, PHONE, test } from './support/fixtures';

const SCREENS_PER_TEST = 15;
const AXE_SCRIPT_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

async function findSeriousViolations(page: Page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], iframes: false, selectors: false, preload: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const [audience, allPaths] of Object.entries(SCREEN_VISITS)) {
  for (let offset = 0; offset < allPaths.length; offset += SCREENS_PER_TEST) {
    const paths = allPaths.slice(offset, offset + SCREENS_PER_TEST);

    test(
      `${audience} screens from ${paths[0]} to ${paths.at(-1)} have no serious violation or console error`,
      { tag: '@a11y' },
      async ({ demo, openDevice }) => {
        test.slow();
        const { emails, pathValues } = await arrangeScreenVisits(demo);
        const page = await openDevice(audience === 'visitor' ? null : { email: emails[audience] });
        await page.addInitScript({ path: AXE_SCRIPT_PATH });
        const problems: string[] = [];
        page.on(
          'console',
          (message) => message.type() === 'error' && problems.push(`${page.url()}: ${message.text()}`),
        );

        for (const path of paths) {
          await page.goto(fillPlaceholders(path, pathValues));
          for (const [colorScheme, { viewport }] of [
            ['dark', PHONE],
            ['light', LAPTOP],
          ] as const) {
            await page.emulateMedia({ colorScheme });
            await page.setViewportSize(viewport);
            await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
            await waitForScreen(page);
            problems.push(
              ...(await findSeriousViolations(page)).map(
                (violation) => `${path}, ${colorScheme}: ${violation}`,
              ),
            );
          }
        }

        expect(problems).toEqual([]);
      },
    );
  }
}
