// Every major, team, grant and home figure, worked out afresh from its file.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sourceOf } from '../../core/catalogue/college.js';
import { findMajors } from '../../core/majors/findMajors.js';
import { covers, NAMED_MAJORS } from '../../core/majors/majors.js';
import { givesMajor, programsIn } from '../../core/majors/offered.js';
import { hasTeam, SPORTS, TEAM_NAMES } from '../../core/sports.js';
import { realRows } from '../support/realFiles.js';

const numberIn = (cell) => (/^\d/.test(cell ?? '') ? Number(cell) : null);

const AWARD_OF_LEVEL = {
  5: 'bachelor',
  3: 'associate',
  2: 'certificate',
  4: 'certificate',
  20: 'certificate',
  21: 'certificate',
};
const CREDLEV = { certificate: 1, associate: 2, bachelor: 3 };
const RENAMED = {
  'All Track Combined': TEAM_NAMES.allTrack,
  'Track and Field, X-Country': 'Cross country',
  'Track and Field, Indoor': TEAM_NAMES.indoor,
  'Track and Field, Outdoor': TEAM_NAMES.outdoor,
  'Synchronized Swimming': 'Artistic swimming',
  'Weight Lifting': 'Weightlifting',
};

function assertSameLines(ours, theirs) {
  const expected = new Set(theirs);
  assert.deepEqual(ours.filter((line) => !expected.has(line)).slice(0, 5), []);
  assert.equal(ours.length, theirs.length);
}

export function testAgainstFiles({ meta, colleges }) {
  const byId = new Map(colleges.map((college) => [college.id, college]));
  const rowsOf = (name) =>
    realRows(name).filter((row) => byId.has(row.UNITID ?? row.unitid));

  test('every major’s graduates, earnings and debt equal their files', () => {
    const pay = new Map(
      rowsOf('scorecard-field-of-study.csv.gz').map((row) => [
        `${row.UNITID} ${row.CIPCODE} ${row.CREDLEV}`,
        [row.EARN_MDN_4YR, row.DEBT_ALL_STGP_EVAL_MDN].map(numberIn),
      ])
    );
    const graduates = new Map();
    for (const row of rowsOf('c2024_a.csv.gz')) {
      const award = AWARD_OF_LEVEL[row.AWLEVEL];
      if (!award || row.CIPCODE === '99' || row.CTOTALT === '0') continue;
      const key = `${row.UNITID} ${row.CIPCODE} ${award}`;
      graduates.set(key, (graduates.get(key) ?? 0) + Number(row.CTOTALT));
    }
    assertSameLines(
      colleges.flatMap(({ id, academics }) =>
        academics.majors.map(
          (row) =>
            `${id} ${row.cip} ${row.award} ${row.graduates} ${[row.earnings, row.debt]}`
        )
      ),
      [...graduates].map(([key, count]) => {
        const [id, cip, award] = key.split(' ');
        const field = cip.replace('.', '').slice(0, 4);
        return `${key} ${count} ${pay.get(`${id} ${field} ${CREDLEV[award]}`) ?? ','}`;
      })
    );
  });

  test('a figure that campuses share says so, and the extract is credited', () => {
    const computingAt = (id) =>
      byId.get(id).academics.majors.find(({ cip }) => cip.startsWith('11.0'));
    const [pennState, mit] = ['214777', '166683'];
    assert.ok(computingAt(pennState).isShared && !computingAt(mit).isShared);
    assert.match(
      sourceOf(byId.get(mit), meta, 'majorEarnings').source,
      /Truewise \(CC BY 4.0\)/
    );
  });

  test('every code that a name covers exists, and every title finds its major', () => {
    const cips = Object.keys(meta.cipTitles).filter((cip) => cip.length === 7);
    const unused = NAMED_MAJORS.flatMap((major) => major.cips).filter(
      (start) => !cips.some((cip) => cip.startsWith(start))
    );
    assert.deepEqual(unused, []);
    const unfound = cips.filter(
      (cip) =>
        !findMajors(meta.cipTitles[cip], meta).majors.some((major) =>
          covers(major, cip)
        )
    );
    assert.deepEqual(unfound, []);
  });

  test('a summary answers for a major as the college’s list does', () => {
    for (const major of NAMED_MAJORS.slice(0, 12)) {
      const wrong = colleges.filter(
        (college) =>
          Boolean(givesMajor(college, major)) !==
          programsIn(college, major).length > 0
      );
      assert.equal(wrong.length, 0, major.label);
    }
  });

  test('every roster equals its file, and every sport can be chosen', () => {
    const lineOf = (...parts) => parts.join(' ').toLowerCase();
    assertSameLines(
      colleges.flatMap(({ id, athletics }) =>
        athletics.teams.map(({ sport, men, women }) =>
          lineOf(id, sport, men ?? 0, women ?? 0)
        )
      ),
      rowsOf('EADA_2023-2024/schools.csv.gz').map((row) =>
        lineOf(
          row.unitid,
          RENAMED[row.Sports] ?? row.Sports,
          Number(row.PARTIC_MEN) + Number(row.PARTIC_COED_MEN),
          Number(row.PARTIC_WOMEN) + Number(row.PARTIC_COED_WOMEN)
        )
      )
    );
    const unplayed = SPORTS.filter(
      ({ id }) => !colleges.some((college) => hasTeam(college, { sport: id }))
    );
    assert.deepEqual(unplayed, []);
    const navy = byId.get('164155');
    assert.equal(hasTeam(navy, { sport: 'football' }), null);
  });

  test('every grant and home figure equals its file', () => {
    for (const row of rowsOf('sfa2324.csv.gz')) {
      const { aidStats: aid } = byId.get(row.UNITID);
      const percent = aid.ownGrantShare && Math.round(aid.ownGrantShare * 100);
      assert.deepEqual(
        [aid.firstYears, aid.ownGrantCount, percent, aid.ownGrantAverage],
        [row.SCUGFFN, row.IGRNT_N, row.IGRNT_P, row.IGRNT_A].map(numberIn)
      );
    }
    const columns = 'EFUG1ST RMINSTTN RMOUSTTN RMFRGNCN RMUNKNWN'.split(' ');
    for (const row of rowsOf('drvef2024.csv.gz')) {
      const { homes } = byId.get(row.UNITID).demographics;
      const counts = columns.map((column) => numberIn(row[column]));
      const isReported = counts[0] > 0 && counts[1] !== null;
      assert.deepEqual(
        homes && Object.values(homes),
        isReported ? counts : null
      );
    }
  });

  test('every college has a time zone, right up to a zone’s edge', () => {
    assert.ok(colleges.every(({ timeZone }) => timeZone?.includes('/')));
    const zoneOf = (name) =>
      colleges.find((college) => college.name === name).timeZone;
    assert.deepEqual(
      [
        'Lindsey Wilson College',
        'Washington County Community College',
        'University of Arizona',
      ].map(zoneOf),
      ['America/Chicago', 'America/New_York', 'America/Phoenix']
    );
  });
}
