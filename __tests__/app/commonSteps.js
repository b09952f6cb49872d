// The steps of the journey that both roles take.
import { screen } from '@testing-library/react-native';
import {
  arriveByLink,
  lookInto,
  openTab,
  press,
  see,
  type,
  until,
} from '../support/native/phoneApp';

export const COLLEGE = 'Alderbrook State University';
export const RIVAL = 'Wrenfield College';
export const NOTE = 'Bright library';

export async function signIn({ credentials }) {
  await type('Email', credentials.email);
  await type('Password', credentials.password);
  await press('Sign in');
  await see(COLLEGE);
}

export async function signOut() {
  await press('Settings');
  await lookInto(/About me/, 'Save');
  await until(() => screen.getByLabelText('Everything is synced'));
  await press('Sign out');
  await see('Welcome back');
}

export async function pickCollege(name) {
  await type('Search colleges', name);
  await press(new RegExp(`^${name}(?!-)`));
}

export async function lookAtPhoto(visit) {
  await arriveByLink(`/visit/${visit.id}`);
  await press('Open photo');
  await press('Close photo');
  await press('Back');
}

export async function compare() {
  await openTab('Compare');
  for (const name of [COLLEGE, RIVAL]) {
    await press('Add a college');
    await pickCollege(name);
  }
  await press('Compare');
  await lookInto('Graduation rate', 'Graduation rate');
}
