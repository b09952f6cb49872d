import { EventEmitter } from 'node:events';

/**
 * Tells listeners that something about an account has changed. An event holds
 * no content: a listener reads what is new, and checks its access again.
 */
export function createEvents() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish(accountId) {
      emitter.emit(accountId);
    },
    /** For when events may have been missed. */
    publishToAll() {
      for (const accountId of emitter.eventNames()) emitter.emit(accountId);
    },
    subscribe(accountId, listener) {
      emitter.on(accountId, listener);
      return () => emitter.off(accountId, listener);
    },
    async close() {
      emitter.removeAllListeners();
    },
  };
}
