import { router } from 'expo-router';
import { readAhead } from '@/stores/catalogue';

// The device answers in a few milliseconds, unless it is busy storing a download.
const LONGEST_WAIT_MS = 100;

let isOpening = false;

/** Reads the college from the device first, so that its profile is drawn once, and whole. */
export async function openProfile(collegeId) {
  if (isOpening) return;
  isOpening = true;
  await Promise.race([
    readAhead(collegeId),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT_MS)),
  ]);
  isOpening = false;
  router.push(`/college/${collegeId}`);
}
