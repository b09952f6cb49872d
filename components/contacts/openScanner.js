import { router } from 'expo-router';
import { requestAllowance } from '@/stores/premium/allowance';

export function openScanner(collegeId) {
  if (requestAllowance('cardScan')) router.push(`/scan/${collegeId}`);
}

export const openContactForm = (collegeId) =>
  router.push(`/scan/${collegeId}?by=hand`);
