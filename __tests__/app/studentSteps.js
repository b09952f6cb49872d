import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { SECTIONS } from '@/core/profile/sections';
import { cachedFiles } from '../support/native/disk';
import {
  canSwipePages,
  dragSideways,
  goesBackFromEdgeOnly,
  swipeToPage,
} from '../support/native/gestures';
import {
  arriveByLink,
  closeSheet,
  isOnTab,
  killAndReopen,
  lookInto,
  openTab,
  press,
  pressElement,
  relaunchApp,
  see,
  type,
  until,
} from '../support/native/phoneApp';
import { system } from '../support/native/system';
import { COLLEGE, NOTE, pickCollege, RIVAL } from './commonSteps';

export async function research() {
  await lookInto(/^Filters/, /^Show \d+ colleges/);
  const hideKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await until(() => expect(canSwipePages()).toBe(true));
  await swipeToPage(1);
  await isOnTab('Map');
  expect(hideKeyboard).toHaveBeenCalled();
  await until(() => expect(canSwipePages()).toBe(false));

  await arriveByLink('/college/sample-01');
  await press('Love', 'checkbox');
  for (const page of SECTIONS.keys()) await swipeToPage(page);
  await openTab('Overview');
  await swipeToPage(1);
  await isOnTab(SECTIONS[1].label);
  await press('Back');
}

export async function sortList() {
  await openTab('List');
  await lookInto(`Actions for ${COLLEGE}`, 'Remove from list');
  await until(() => expect(canSwipePages()).toBe(false));

  const row = screen
    .getAllByTestId('saved-college')
    .find((it) => within(it).queryByText(COLLEGE));
  const release = await dragSideways(row, -200);
  await press(new RegExp(COLLEGE), 'link');
  expect(screen).toHavePathname('/list');
  await release();
  await pressElement(
    within(row).getByText('Like', { includeHiddenElements: true })
  );
  const { listEntry } =
    require('@/stores/records').useRecords.getState().records;
  expect(listEntry['sample-01'].status).toBe('like');
}

export async function saveContact() {
  await openTab('Contacts');
  await press('Add contact');
  await pickCollege(COLLEGE);
  await type('Name', 'Omar Haddad');
  await press('Save contact');
  await lookInto('Edit Omar Haddad', 'Save changes');
}

export async function visitAndReflect() {
  await openTab('Visits');
  await press('Plan a visit');
  await pickCollege(RIVAL);
  await see('Save plan');
  await closeSheet();
  await press('Start a visit');
  await pickCollege(COLLEGE);
  await type('Note', NOTE);
  await killAndReopen();
  await until(() => screen.getByDisplayValue(NOTE));
  await press('Pro');
  await lookInto('Edit note', 'Save');
  await press('Take a photo');
  await press('Close camera');
  await press('Take a photo');
  await press('Take picture');
  await press('No caption');
  await press('Open photo');
  await press('Close photo');
  expect(cachedFiles()).toEqual([]);
  await press('End visit');
  await press('End and reflect');
  await press(/^5 stars/, 'radio');
  await press('Save');
  await press('Back');
  await openTab('Visits');
  await openTab('Past');
  await see('2 visits');
}

export async function rank() {
  await openTab('Rank');
  await lookInto('Decide', 'Head to head');
  await press('Share ranking');
  await press(/As a spreadsheet/);
  await until(() =>
    expect(String(system.shared.at(-1).bytes)).toContain(RIVAL)
  );
  await until(() => expect(canSwipePages()).toBe(true));
  await press('Weights');
  await press('Raise Academics');
  await until(() => expect(canSwipePages()).toBe(false));
  expect(goesBackFromEdgeOnly()).toBe(true);
  await press('Done');
}

const goBack = () => act(async () => router.back());

/** `goBack` is what Android's Back does when no sheet is open. */
export async function launchFromOutside() {
  relaunchApp('/rank/weights');
  await see('Done');
  await goBack();
  await until(() => screen.getByRole('button', { name: 'Weights' }));

  const data = { collegeId: 'sample-02' };
  system.lastTap = { notification: { request: { content: { data } } } };
  relaunchApp();
  await see('What do you notice?');
  await goBack();
  await openTab('List');
}
