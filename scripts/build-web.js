// Builds the web app into dist/web, unless it is newer than all its sources.
import {
  cpSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { listOfflineFiles } from './offline-files.js';
import { announce, filesUnder, isUpToDate, ROOT, run } from './steps.js';

const SOURCES = [
  ...['app', 'assets', 'components', 'constants', 'core', 'hooks', 'lib'],
  ...[
    'public',
    'stores',
    'app.config.js',
    'index.js',
    'metro.config.cjs',
    'babel.config.cjs',
    'package-lock.json',
  ],
];
// What lib/device/photos/textRecognition.web.js loads when a card is first scanned.
const CARD_READER = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];
const STAGING = 'dist/staging';
const BUILD = 'dist/web';

if (!isUpToDate(`${BUILD}/index.html`, SOURCES)) {
  announce('Building the web app');
  run('npx', ['expo', 'export', '--platform', 'web', '--output-dir', STAGING], {
    WEB_BASE_URL: '/app',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
  for (const file of CARD_READER) {
    cpSync(
      join(ROOT, 'node_modules', file),
      join(ROOT, STAGING, 'ocr', basename(file))
    );
  }
  listOfflineFiles(STAGING);
  for (const file of filesUnder([STAGING])) {
    if (!/\.(js|css|ttf|html)$/.test(file)) continue;
    const path = join(ROOT, file);
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
  // Swapped in whole, so that an interrupted build is never taken for a finished one.
  rmSync(join(ROOT, BUILD), { recursive: true, force: true });
  renameSync(join(ROOT, STAGING), join(ROOT, BUILD));
}
