#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { readConfig } from './config.js';

// Each is a file in commands/ that exports `run(config, args)`.
const COMMANDS = {
  serve: ['serve', 'Run the server and the web app'],
  catalogue: ['catalogue import [folder]', 'Import the federal college files'],
  premium: [
    'premium grant|revoke|show <account>',
    'Manage an account’s Premium',
  ],
  'recovery-code': [
    'recovery-code <account>',
    'Issue a code that resets an account’s password',
  ],
  backup: ['backup <folder>', 'Copy every record and photo into a new folder'],
  restore: ['restore <folder>', 'Load a backup into an empty installation'],
};

function usage() {
  const lines = Object.values(COMMANDS).map(
    ([call, purpose]) => `  ${call.padEnd(38)}${purpose}`
  );
  return ['Usage: college-visit-tracker <command>', '', ...lines].join('\n');
}

const [name = '--help', ...args] = process.argv.slice(2);
try {
  if (name === '--help') {
    console.log(usage());
  } else if (Object.hasOwn(COMMANDS, name)) {
    if (existsSync('.env')) process.loadEnvFile();
    const { run } = await import(`./commands/${name}.js`);
    await run(readConfig(process.env), args);
  } else {
    throw new Error(`There is no command “${name}”.\n\n${usage()}`);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
