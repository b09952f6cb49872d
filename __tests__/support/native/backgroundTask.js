// The part of expo-background-task that the app uses.
import { system } from './system';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const BackgroundTaskStatus = { Restricted: 1, Available: 2 };

export const getStatusAsync = async () => BackgroundTaskStatus.Available;

export async function registerTaskAsync(name, options) {
  system.tasks.set(name, options);
}

export async function unregisterTaskAsync(name) {
  system.tasks.delete(name);
}
