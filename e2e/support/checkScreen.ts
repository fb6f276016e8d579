import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Runs in the page: words that are cut off, or that reach past the window's sides. */
function clippedWords() {
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const clipped: string[] = [];
  while (texts.nextNode()) {
    const { parentElement: box, textContent } = texts.currentNode;
    if (!box?.checkVisibility() || box.closest('svg, .leaflet-container')) continue;
    const { left, right } = box.getBoundingClientRect();
    if (left < -1 || right > innerWidth + 1 || box.scrollWidth > box.clientWidth + 1)
      clipped.push(textContent ?? '');
  }
  return clipped;
}

const painted = (page: Page) => page.waitForTimeout(100);

const setTextSize = (page: Page, size: string) =>
  page.evaluate(
    (fontSize) => Object.assign(document.documentElement.style, { fontSize }) && null,
    size,
  );

/**
 * Checks the screen on show with axe, light and dark, then for clipping at 320 px with 200% text.
 * With SCREENSHOTS set to a folder, it also saves a picture of each of the three.
 */
export async function checkScreen(page: Page, name: string) {
  const save = async (variant: string) => {
    await painted(page);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.${variant}.png` });
  };
  const expectNoViolations = async (colorScheme: 'light' | 'dark', axe: AxeBuilder) => {
    await page.emulateMedia({ colorScheme });
    await save(colorScheme);
    const { violations } = await axe.setLegacyMode().analyze();
    const found = violations.map(
      ({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
    );
    expect.soft(found, `${name}, ${colorScheme}`).toEqual([]);
  };

  // Only colours differ between the two themes.
  await expectNoViolations('dark', new AxeBuilder({ page }).withRules('color-contrast'));
  await expectNoViolations('light', new AxeBuilder({ page }));

  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 640 });
  await setTextSize(page, '200%');
  await save('large');
  expect.soft(await page.evaluate(clippedWords), `${name}, large text`).toEqual([]);
  await setTextSize(page, '');
  await page.setViewportSize(viewport);
}
