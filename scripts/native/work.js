// A scratch folder, and Expo's commands, for the checks beside this file.
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../steps.js';

const { resolve } = createRequire(import.meta.url);
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

export const PLATFORMS = ['ios', 'android'];

export const work = mkdtempSync(join(tmpdir(), 'visit-tracker-native-'));
process.on('exit', () => rmSync(work, { recursive: true, force: true }));

export const read = (path) => readFileSync(join(work, path), 'utf8');

/** Runs one of the scripts in expo/bin, and resolves to what it printed. */
export async function expo(script, args, env) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [resolve(`expo/bin/${script}`), ...args],
    { cwd: ROOT, env: { ...process.env, ...OFFLINE, ...env } }
  );
  return stdout;
}
