import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, PLATFORMS, read, work } from './work.js';

const SERVER = 'https://visits.example';
const BYTECODE_MAGIC = 'c61fbc03c103191f';
// React Native ships Hermes's compiler for Linux on x64 alone.
const HAS_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export async function checkReleaseNeedsServer() {
  const { default: metro } = await import('../../metro.config.cjs');
  for (const url of ['', 'http://localhost:3000']) {
    process.env.EXPO_PUBLIC_API_URL = url;
    for (const platform of PLATFORMS) {
      await assert.rejects(
        metro.transformer.getTransformOptions([], { dev: false, platform }),
        /EXPO_PUBLIC_API_URL/,
        `A release for ${platform} builds with the address “${url}”.`
      );
    }
  }
}

function checkBundle(platform, bundle) {
  if (HAS_COMPILER) {
    assert.equal(bundle.toString('hex', 0, 8), BYTECODE_MAGIC);
  }
  assert.ok(bundle.includes(SERVER), `${platform} lacks the server’s address.`);
  assert.ok(
    !/tesseract|leaflet/i.test(bundle.toString('latin1')),
    `${platform} bundles a browser’s library.`
  );
  assert.equal(
    bundle.includes('VisitActivity'),
    platform === 'ios',
    'The Live Activity belongs in the iOS bundle alone.'
  );
  return `${platform} ${(bundle.length / 1e6).toFixed(2)} MB`;
}

export async function checkBundles() {
  await expo(
    'cli',
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', join(work, 'bundles')],
      ...(HAS_COMPILER ? [] : ['--no-bytecode']),
    ],
    { EXPO_PUBLIC_API_URL: SERVER }
  );
  const { fileMetadata } = JSON.parse(read('bundles/metadata.json'));
  const sizes = PLATFORMS.map((platform) =>
    checkBundle(
      platform,
      readFileSync(join(work, 'bundles', fileMetadata[platform].bundle))
    )
  );
  const kind = HAS_COMPILER
    ? 'Hermes bytecode'
    : 'JavaScript, since this machine has no Hermes compiler';
  return `Bundled as ${kind}: ${sizes.join(', ')}.`;
}
