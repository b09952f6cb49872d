import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keepSocketOpen } from '../../lib/live/socket.js';

/** A socket kept open on a clock and a network that the test drives. */
function start(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const opened = [];
  class WebSocket {
    sent = [];
    constructor() {
      opened.push(this);
    }
    send(text) {
      this.sent.push(JSON.parse(text).type);
    }
    close() {
      this.isClosed = true;
    }
    hear(type) {
      this.onmessage({ data: JSON.stringify({ type }) });
    }
  }
  const onRefused = t.mock.fn();
  const kept = keepSocketOpen({ WebSocket, onFrame() {}, onRefused });
  function wait(seconds) {
    for (let left = seconds; left > 0; left -= 1) t.mock.timers.tick(1000);
  }
  return { opened, kept, wait, onRefused };
}

test('a socket that stops answering is replaced within 20 seconds', (t) => {
  const { opened, wait } = start(t);
  const [first] = opened;
  first.onopen();
  first.hear('ready');
  wait(15);
  first.hear('pong');
  wait(15);
  assert.deepEqual([opened.length, first.sent], [1, ['auth', 'ping', 'ping']]);

  wait(5);
  assert.deepEqual([opened.length, first.isClosed], [2, true]);
});

test('a connection that hangs is given up and tried again', (t) => {
  const { opened, wait } = start(t);
  wait(10);
  assert.equal(opened.length, 2);
});

test('only a refusal is reported, and closing ends the retries', (t) => {
  const { opened, kept, wait, onRefused } = start(t);
  opened[0].onclose({ code: 1006 });
  wait(1);
  opened[1].onclose({ code: 4403 });
  assert.equal(onRefused.mock.callCount(), 1);

  kept.close();
  wait(60);
  assert.equal(opened.length, 2);
});
