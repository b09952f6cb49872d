import { DATABASES } from '@/constants/StoredKeys';
import { openDatabase } from '@/lib/device/storage/database';
import { onceUnlessFailed } from '@/lib/onceUnlessFailed';

/** What belongs to no one account: preferences, the catalogue, who is signed in. */
export const deviceDatabase = onceUnlessFailed(() =>
  openDatabase(DATABASES.device)
);
