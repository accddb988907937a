import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import fs from 'node:fs';
import path from 'node:path';

const MAX_FRAME_COUNT = 8;

function saveScreenshot(name: string, image: Buffer) {
  const directory = path.join('screenshots', test.info().project.name.replace('screens-', ''));
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(path.join(directory, `${name}.png`), image);
}

/** Saves a state that is about to end, without waiting for animations. */
export async function captureFrame(page: Page, name: string) {
  saveScreenshot(name, await page.screenshot());
}

/** Saves the screen once two frames are equal, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  await page.mouse.move(0, 0);
  let image = await page.screenshot();
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex++) {
    const previousImage = image;
    image = await page.screenshot();
    if (frameIndex > 0 && image.equals(previousImage)) break;
  }
  saveScreenshot(name, image);

  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const axe = new AxeBuilder({ page }).setLegacyMode().disableRules('scrollable-region-focusable');
  const seriousViolations = (await axe.analyze()).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
