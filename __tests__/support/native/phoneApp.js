// Drives the whole app as a phone renders it, on real timers and a real network.
import { cpSync, readFileSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions, Platform } from 'react-native';
import { settle } from './appProcess';
import { disk } from './disk';

const PATIENCE = { timeout: 90_000 };
const TEXT_HOSTS = ['Text', 'TextInput', 'RNSVGText', 'RNSVGTSpan'];

const NATIVE_ROLES = readFileSync(
  require.resolve('react-native/Libraries/Components/View/ViewAccessibility'),
  'utf8'
).match(/export type Role =[^;]*/)[0];

/** What a browser lets pass and a phone does not. */
function nativeFaults({ type, props, children }) {
  const faults = (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return nativeFaults(child);
    return TEXT_HOSTS.includes(type) ? [] : `“${child}” is outside a Text`;
  });
  if (props?.role && !NATIVE_ROLES.includes(`'${props.role}'`))
    faults.push(`${Platform.OS} has no role “${props.role}”`);
  return faults;
}

// renderRouter turns fake timers on. They must be off before anything mounts,
// since Node's event loop hangs once it is asked to clear a fake immediate.
function OnRealTimers({ children }) {
  jest.useRealTimers();
  return children;
}

export function launchApp(initialUrl) {
  renderRouter('./app', { wrapper: OnRealTimers, initialUrl });
  // Replies arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

/** Starts from the splash screen again, with the same account. */
export function relaunchApp(initialUrl) {
  // Not imported, since the server's address is mocked after the imports have run.
  const { useLaunch } = require('@/stores/launch');
  screen.unmount();
  useLaunch.setState(useLaunch.getInitialState());
  launchApp(initialUrl);
}

/** Ends the app with no chance to save, and opens it again where it was. */
export async function killAndReopen() {
  const path = screen.getPathname();
  await settle();
  const lastState = `${disk.root}-killed`;
  cpSync(disk.root, lastState, { recursive: true });
  screen.unmount();
  await require('@/stores/records').closeRecords();

  disk.root = lastState;
  await require('@/stores/account/account').resumeAccount();
  relaunchApp(path);
}

/** A phone-sized window. React Native's own stand-in is a tablet's, with text at double size. */
export function setTextSize(fontScale) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
}

export const until = (expectation) => waitFor(expectation, PATIENCE);

/** Of several that match, the last is the one on top. */
async function topmost(findAll) {
  const found = await until(findAll);
  expect(nativeFaults({ children: [screen.toJSON()].flat() })).toEqual([]);
  return found.at(-1);
}

export const see = (text) => topmost(() => screen.getAllByText(text));

// Not awaited: a handler may be waiting for the next press, as a question does.
export const pressElement = (element) =>
  act(async () => void fireEvent.press(element));

export async function press(name, role = 'button') {
  await pressElement(
    await topmost(() => screen.getAllByRole(role, { name, disabled: false }))
  );
}

export const arriveByLink = (path) => act(async () => router.push(path));

export const openTab = (name) => press(name, 'tab');

export const isOnTab = (name) =>
  until(() => screen.getByRole('tab', { name, selected: true }));

export async function type(label, text) {
  const field = await topmost(() => screen.getAllByLabelText(label));
  await act(async () => fireEvent.changeText(field, text));
}

export async function closeSheet() {
  await press('Close');
  await until(() => expect(screen.queryAllByLabelText('Close').length).toBe(0));
}

/** Opens a sheet by its button, looks for `text` in it, and closes it. */
export async function lookInto(button, text) {
  await press(button);
  await see(text);
  await closeSheet();
}
