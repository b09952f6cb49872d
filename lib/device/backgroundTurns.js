// Turns that the system gives an app in the background, when it sees fit and has a network.
import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { inTurns } from '@/lib/inTurns';

const TASK = 'upload-outbox';
// The least that Android allows.
const MINUTES_BETWEEN = 15;

/** Must be called as the bundle loads: the system can start it with no screen. */
export const onBackgroundTurn = (work) =>
  defineTask(TASK, async () => {
    await work();
    return BackgroundTask.BackgroundTaskResult.Success;
  });

const inTurn = inTurns();

/** Does nothing in a browser or a simulator, which give none. */
export const wantBackgroundTurns = (isWanted) =>
  inTurn(async () => {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await (isWanted
      ? BackgroundTask.registerTaskAsync(TASK, {
          minimumInterval: MINUTES_BETWEEN,
        })
      : BackgroundTask.unregisterTaskAsync(TASK));
  }).catch(console.warn);
