// What can go wrong with the server, for one student of many on the same database.
import { fileName, IMAGE_SIZES } from '../../../server/media/images.js';

// Each table's column that says whose a row is.
const OWNED_BY = {
  records: 'ownerId',
  pastMarks: 'ownerId',
  media: 'ownerId',
  usage: 'userId',
};

const tracesIn = (value) =>
  JSON.stringify(value).match(/#\d+|\w{8}(-\w{4}){3}-\w{12}/g) ?? [];

export function createServerFaults({ app: { db, media } }, student, phones) {
  const inFlight = new Set();
  let downtime = null;
  let copy;

  /** Runs `work` while none of these phones' requests is being served. */
  async function whileDown(work) {
    downtime = Promise.allSettled(inFlight).then(work);
    const result = await downtime;
    downtime = null;
    return result;
  }

  async function takeCopy() {
    copy = { rows: {}, files: new Map() };
    copy.user = await db
      .selectFrom('users')
      .select(['seq', 'syncEpoch', 'rolledBackAt'])
      .where('id', '=', student.id)
      .executeTakeFirst();
    for (const [table, column] of Object.entries(OWNED_BY)) {
      const owned = db.selectFrom(table).where(column, '=', student.id);
      copy.rows[table] = await owned.selectAll().execute();
    }
    for (const { key } of copy.rows.media) {
      for (const name of IMAGE_SIZES.map((size) => fileName(key, size))) {
        copy.files.set(name, await media.get(name));
      }
    }
  }

  /** The words and entry ids that only the server holds, and only since the copy. */
  async function readOnlyOnServer() {
    const rows = await db
      .selectFrom('records')
      .select('content')
      .where('ownerId', '=', student.id)
      .execute();
    const elsewhere = new Set([
      ...tracesIn(copy.rows.records.map(({ content }) => content)),
      ...phones
        .filter(({ user }) => user.role === 'student')
        .flatMap((phone) => tracesIn(phone.rows.records ?? {})),
    ]);
    return new Set(tracesIn(rows).filter((trace) => !elsewhere.has(trace)));
  }

  async function rollBack() {
    const lost = await readOnlyOnServer();
    await db
      .updateTable('users')
      .set(copy.user)
      .where('id', '=', student.id)
      .execute();
    for (const [table, column] of Object.entries(OWNED_BY)) {
      await db.deleteFrom(table).where(column, '=', student.id).execute();
      const rows = copy.rows[table];
      if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    }
    for (const [name, bytes] of copy.files) await media.put(name, bytes);
    return lost;
  }

  return {
    takeCopy: () => whileDown(takeCopy),
    /** Resolves to the words and ids that no student's phone had stored. */
    rollBack: () => whileDown(rollBack),

    /** A phone's `network`, which waits while the server is down. */
    through: (network) => (request, send) =>
      network(request, async () => {
        while (downtime) await downtime;
        const reply = send();
        inFlight.add(reply);
        return reply.finally(() => inFlight.delete(reply));
      }),

    /** Returns a way to put the server's clock ahead, and no phone's. */
    takeClock: (context) => takeServerClock(context, phones),
  };
}

/** Until the test ends, `shift(ms)` sets how far ahead the server is of the phones. */
export function takeServerClock(context, phones) {
  const trueNow = Date.now;
  let ahead = 0;
  Date.now = () => trueNow() + ahead;
  context.after(() => (Date.now = trueNow));
  return function shift(ms) {
    for (const phone of phones) phone.clockError -= ms - ahead;
    ahead = ms;
  };
}
