export const NOBODY = { studentId: null, isLoaded: false, failure: null };

/**
 * Fills a parent's replica, in memory only, with one student's records at a
 * time. `onChange` gets `{studentId, isLoaded, failure}`.
 */
export function createFollowing({ api, replica, photos }, onChange) {
  // Students seen earlier, by id, so that turning back to one is instant.
  const setAside = new Map();
  let current = { ...NOBODY };

  function report(fields) {
    const { studentId, isLoaded, failure } = Object.assign(current, fields);
    onChange({ studentId, isLoaded, failure });
  }

  /** Shows this student, or with null nobody. Pull afterward. */
  function follow(studentId) {
    if (studentId === current.studentId) return;
    if (current.studentId) {
      const changes = replica.confirmed();
      setAside.set(current.studentId, { ...current, changes });
    }
    const { changes = [], ...progress } = setAside.get(studentId) ?? NOBODY;
    setAside.delete(studentId);
    current = { ...progress, studentId };
    replica.turnTo(studentId);
    replica.receive(changes);
    report();
  }

  function forget(studentId) {
    if (studentId === current.studentId) follow(null);
    if (setAside.delete(studentId)) photos.forget();
  }

  function take({ changes, cursor, more, reset }) {
    if (reset) replica.turnTo(current.studentId);
    replica.receive(changes);
    current.cursor = cursor;
    if (!more && (!current.isLoaded || current.failure)) {
      report({ isLoaded: true, failure: null });
    }
  }

  async function pullPage() {
    const asked = current;
    try {
      const page = await api.get(`/students/${asked.studentId}/changes`, {
        params: { cursor: asked.cursor },
      });
      // A late reply for a student turned away from must not be shown.
      if (asked !== current) return true;
      take(page);
      return page.more;
    } catch (error) {
      if (error.status === 403) {
        forget(asked.studentId);
        return true;
      }
      if (asked === current) report({ failure: error.message });
      throw error;
    }
  }

  return {
    follow,

    /** Forgets every student but these, photos included. */
    keepOnly(studentIds) {
      for (const id of [current.studentId, ...setAside.keys()]) {
        if (!studentIds.includes(id)) forget(id);
      }
    },

    async pull() {
      let hasMore = true;
      while (hasMore && current.studentId) hasMore = await pullPage();
    },
  };
}
