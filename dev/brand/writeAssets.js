// `npm run icons`: rewrites the files that derive from the brand mark and the palettes.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { IMAGE_ASSETS, TEXT_ASSETS } from './assets.js';

for (const [relativePath, content] of Object.entries({ ...TEXT_ASSETS, ...IMAGE_ASSETS })) {
  const filePath = path.join(import.meta.dirname, '../..', relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}
