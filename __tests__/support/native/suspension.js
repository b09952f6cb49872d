// A phone in a pocket: its sockets die, and never say so.
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { openSockets } from './liveServer';

/** Runs `meanwhile` with the app suspended, brings it back, and resolves to the result. */
export async function whileSuspended(meanwhile) {
  await act(async () => AppState.moveTo('background'));
  for (const socket of openSockets) {
    socket.onopen = socket.onmessage = socket.onclose = null;
  }
  const result = await meanwhile();
  await act(async () => AppState.moveTo('active'));
  return result;
}
