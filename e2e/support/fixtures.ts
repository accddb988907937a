import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { PORTS } from './addresses';
import { simulator } from './clients';

/** Users and devices are keyed by name. */
export interface DemoHome {
  homeId: string;
  users: Record<string, { id: string; email: string }>;
  devices: Record<string, { id: string; hardwareId: string }>;
}

interface Fixtures {
  showsDevMenu: boolean;
  /** This test's own copy of the demo home. */
  demo: DemoHome;
  /** Another phone. */
  secondPage: Page;
}

/** Points the dev entry at the test server, and returns the list that collects uncaught errors. */
async function prepareContext(context: BrowserContext, showsDevMenu: boolean): Promise<Error[]> {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  await context.addInitScript((options) => Object.assign(globalThis, { porchlightDevOptions: options }), {
    ...PORTS,
    showsDevMenu,
  });
  return errors;
}

export const test = base.extend<Fixtures>({
  showsDevMenu: [false, { option: true }],
  async context({ context, showsDevMenu }, provide) {
    const uncaughtErrors = await prepareContext(context, showsDevMenu);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    const uncaughtErrors = await prepareContext(context, false);
    await provide(await context.newPage());
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async demo({}, provide) {
    await provide(await simulator.post('/demo-homes'));
  },
});

export { expect };
