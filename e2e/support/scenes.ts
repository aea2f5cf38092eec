import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

/** One screen in one state. It runs in both languages, so it finds controls through `app.t`. */
export type Scene = (app: AppDriver) => Promise<unknown>;
export type Scenes = Record<string, Scene>;

const SCENE_DIRECTORY = path.resolve('e2e/scenes');
const SETTLE_MS = 300;

/** Returns the `scenes` export of every file in e2e/scenes, named `<file>/<scene>`. */
export function listScenes(): [name: string, scene: Scene][] {
  const requireScenes = createRequire(`${SCENE_DIRECTORY}/`);
  return readdirSync(SCENE_DIRECTORY).flatMap((fileName) => {
    const { scenes } = requireScenes(`./${fileName}`) as { scenes: Scenes };
    return Object.entries(scenes).map(([name, scene]): [string, Scene] => [
      `${path.parse(fileName).name}/${name}`,
      scene,
    ]);
  });
}

/** Lets lists measure themselves and transitions end after a change of scene, size or colour scheme. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
}
