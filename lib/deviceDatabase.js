import { openDatabase } from '@/lib/device/database';
import { onceUnlessFailed } from '@/lib/onceUnlessFailed';

/** What belongs to no one account: preferences, the catalogue, who is signed in. */
export const deviceDatabase = onceUnlessFailed(() => openDatabase('device'));
