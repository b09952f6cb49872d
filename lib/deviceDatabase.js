import { openDatabase } from '@/lib/device/database';

let opening;

/** What belongs to no one account: preferences, the catalogue, who is signed in. */
export const deviceDatabase = () => (opening ??= openDatabase('device'));
