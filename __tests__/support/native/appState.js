// Stands in for React Native's AppState.
import { system } from './system';

const listeners = new Set();

export default {
  get currentState() {
    return system.appState;
  },
  addEventListener(type, listener) {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  /** For tests: the app goes to the 'background', or is 'active' again. */
  moveTo(state) {
    system.appState = state;
    [...listeners].forEach((listener) => listener(state));
  },
};
