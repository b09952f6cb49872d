import { keepSocketOpen } from './socket';

const changeOf = ({ type, recordType, id, seq, updatedAt, ...records }) => ({
  type: recordType ?? type,
  id,
  seq,
  updatedAt,
  record: records[type] ?? null,
});

/**
 * Keeps a workspace current through the server's sockets. A frame only brings
 * a change sooner: the pull after each opening and each notice leaves no gap,
 * and the replica ignores a change that it already has.
 */
export function startLiveUpdates({
  workspace,
  token,
  WebSocket,
  onLinks,
  onAccount,
}) {
  const { api, replica, keepsRecords, pull, sync } = workspace;
  let visitSocket = null;

  const connect = (path, onFrame) =>
    keepSocketOpen({
      WebSocket,
      url: api.baseUrl.replace(/^http/, 'ws') + path,
      token,
      onFrame,
      // The pull meets the same refusal, and signs out or forgets the student.
      onRefused: pull,
    });

  const accountSocket = connect('/live', ({ type, links, account }) => {
    if (type === 'ready' || links) onLinks?.();
    if (type === 'ready' || account) onAccount?.();
    if (type === 'ready') sync();
    else pull();
  });

  function receive(visitId, frame) {
    if (frame.type === 'ready') pull();
    // A parent may have turned to another student while this was on its way.
    else if (replica.records().visit[visitId]) {
      replica.receive([changeOf(frame)]).catch(pull);
    }
  }

  /**
   * Receives one visit's changes as they happen, or with no id, none. A device
   * that keeps records takes them by pull alone: only a cursor can show that the
   * server has since forgotten one.
   */
  function watchVisit(visitId) {
    visitSocket?.close();
    visitSocket =
      visitId && !keepsRecords
        ? connect(`/live/${visitId}`, (frame) => receive(visitId, frame))
        : null;
  }

  return {
    watchVisit,
    reopen() {
      accountSocket.reopen();
      visitSocket?.reopen();
    },
    stop() {
      accountSocket.close();
      watchVisit(null);
    },
  };
}
