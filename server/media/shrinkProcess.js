// `shrink` as a program, from standard input to standard output.
import { constants, setPriority } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { shrink } from './shrink.js';

setPriority(constants.priority.PRIORITY_LOW);
const jpeg = await shrink(await buffer(process.stdin), Number(process.argv[2]));
if (jpeg) process.stdout.write(jpeg);
