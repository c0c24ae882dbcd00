import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Scene } from './Scene';

const SCENES_DIRECTORY = path.join(__dirname, '../scenes');

/** The scenes whose name starts with one of `namePrefixes`. */
export async function loadScenes(namePrefixes: string[]): Promise<Scene[]> {
  const scenes: Scene[] = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const fileUrl = pathToFileURL(path.join(SCENES_DIRECTORY, fileName));
    const sceneModule = (await import(fileUrl.href)) as { scenes: Scene[] };
    scenes.push(...sceneModule.scenes);
  }
  const matchingScenes = scenes.filter(({ name }) =>
    namePrefixes.some(prefix => name.startsWith(prefix)),
  );
  if (matchingScenes.length === 0) {
    const names = scenes.map(({ name }) => name).join(', ');
    throw new Error(`--scene ${namePrefixes.join()} matches none of: ${names}`);
  }
  return matchingScenes;
}
