// Checks the output of `npm run export`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

const MAX_BUNDLE_BYTE_COUNT = 4_500_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];

  test(`the ${platform} bundle is Hermes bytecode of at most 4.5 MB`, (context) => {
    const { size } = statSync(`dist/${bundle}`);
    context.diagnostic(`${size} bytes`);
    assert.match(bundle, /\.hbc$/);
    assert.ok(size <= MAX_BUNDLE_BYTE_COUNT, `size must be at most 4.5 MB, received ${size}`);
  });

  test(`the ${platform} bundle takes the project's code from the entry and src/ only`, () => {
    const { sources } = readJson(`dist/${bundle}.map`);
    const projectRoots = sources
      .filter((source) => source.startsWith('/') && !source.includes('node_modules'))
      .map((source) => source.split('/')[1]);
    assert.deepEqual([...new Set(projectRoots)].sort(), ['App.js', 'index.js', 'src']);
  });

  test(`the ${platform} export has only the four fonts in use`, () => {
    assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 4);
  });
}
