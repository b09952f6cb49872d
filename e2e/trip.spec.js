import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { convertIcsCalendar } from 'ts-ics';
import { startFamily } from '../__tests__/support/family.js';
import { photoBytes } from '../__tests__/support/server.js';
import { addVisit, succeeded } from '../__tests__/support/visits.js';
import {
  button,
  expectAccessible,
  expectSynced,
  pickCollege,
  shown,
  tab,
} from './support/app.js';
import { NAMES } from './support/family.js';
import { expect, test } from './support/fixtures.js';
import {
  feedEntries,
  field,
  openVisit,
  pickFromLibrary,
  writeNote,
} from './support/visits.js';

const AT_HOME = { timezoneId: 'America/New_York' };
const COLUMBUS = { id: 'sample-01', name: 'Alderbrook State University' };
const GRANVILLE = { id: 'sample-02', name: 'Wrenfield College' };
const DELAWARE = { id: 'sample-06', name: "St. Brendan's University" };
const BEREA = { id: 'sample-26', name: 'Juniper Hollow College' };
const NASHVILLE = { id: 'sample-37', name: 'Marigold Beauty School' };
const CHICAGO = { id: 'sample-35', name: 'Lakelight Community College' };

// The server runs in this process, and each device sets its clock by the server's.
const trueNow = Date.now;
test.afterEach(() => (Date.now = trueNow));
async function travelTo(instant, ...pages) {
  const [before, jump] = [Date.now, Date.parse(instant) - Date.now()];
  for (const page of pages) {
    await page.goto('about:blank');
    await page.addInitScript((ms) => {
      const { now } = Date;
      Date.now = () => now() + ms;
    }, jump);
  }
  Date.now = () => before() + jump;
}

const plans = (page) => page.getByTestId('plan').filter({ visible: true });
const planFor = (page, { name }) => plans(page).filter({ hasText: name });
const addPlan = (student, { id }, plannedDate, plannedTime, notes) =>
  addVisit(student, {
    collegeId: id,
    state: 'planned',
    plannedDate,
    plannedTime,
    notes,
  });

async function downloadCalendar(page, label) {
  const download = page.waitForEvent('download');
  await button(page, label).click();
  const text = await readFile(await (await download).path(), 'utf8');
  return convertIcsCalendar(undefined, text).events;
}

const takenAt = async (DateTimeOriginal) =>
  sharp(await photoBytes())
    .withExif({
      IFD2: { DateTimeOriginal },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 34/1 0/1' },
    })
    .toBuffer();

test('a four-day trip across two time zones, with a parent following and the signal dropping', async ({
  server,
  openDevice,
}) => {
  test.slow();
  await travelTo('2026-04-13T08:00-04:00');
  const { student, parent } = await startFamily(server, NAMES);
  const notes = 'Lot C. Map: example.edu/parking';
  const postponed = await addPlan(student, GRANVILLE, '2026-04-13', '11:30');
  const monday = await addPlan(student, COLUMBUS, '2026-04-13', '09:30', notes);
  const tuesday = await addPlan(
    student,
    BEREA,
    '2026-04-14',
    null,
    'Ask for Jo'
  );
  await succeeded(student.put(`/list/${DELAWARE.id}`, { status: 'love' }));
  const [page, parents] = await Promise.all(
    [student, parent].map((account) => openDevice(account, AT_HOME))
  );
  const read = ({ id }) => succeeded(student.get(`/visits/${id}`));
  const openPlanned = () => page.goto(`${server.url}/app/visits`);

  await test.step('the family plans it', async () => {
    await tab(parents, 'Dashboard').click();
    await button(parents, 'Propose visit').click();
    await pickCollege(parents, CHICAGO.name);
    await field(parents, 'Date').fill('4/16/26');
    await field(parents, 'Time (optional)').fill('11pm');
    await expect(shown(parents, 'campus’s clock: Central time')).toBeVisible();
    await button(parents, 'Send proposal').click();

    await tab(page, 'Visits').click();
    await expect(
      shown(page, /Apr 16, 2026 · 11:00 PM Central time/)
    ).toBeVisible();
    await button(page, 'Accept').click();
    await button(page, 'Plan a visit').click();
    await pickCollege(page, NASHVILLE.name);
    await field(page, 'Date').fill('April 15 2026');
    await field(page, 'Time (optional)').fill('2:30 pm');
    await button(page, 'Save plan').click();

    await expect(plans(page)).toContainText([
      '9:30 AM',
      '11:30 AM',
      'No time set',
      '2:30 PM Central time',
      '11:00 PM Central time',
    ]);
    await expect(
      shown(page, `27 miles from ${COLUMBUS.name}, in a straight line`)
    ).toBeVisible();
    await expect(shown(page, /^Too close together.* at 45 mph/)).toHaveCount(1);
    await expect(
      page.getByRole('button', { name: DELAWARE.name })
    ).toContainText(`20 miles from ${COLUMBUS.name}`);
    await expectAccessible(page);
    await expectSynced(page);

    await button(parents, 'Show more: Planned visits').click();
    await expect(plans(parents)).toHaveCount(5);
    const events = await downloadCalendar(parents, 'Add all to calendar');
    expect(
      events.map(({ start }) => start.date.toISOString().slice(8, 16))
    ).toEqual(['13T13:30', '13T15:30', '14T00:00', '15T19:30', '17T04:00']);

    await planFor(page, COLUMBUS).getByText(notes).click();
    const [event] = await downloadCalendar(page, 'Add to calendar');
    expect(event).toMatchObject({ uid: events[0].uid, description: notes });
  });

  await test.step('Monday: a tour with no signal, and a plan called off and brought back', async () => {
    await expect(
      page.getByRole('link', { name: 'example.edu/parking' })
    ).toHaveAttribute('href', 'https://example.edu/parking');
    await expect(
      page.getByRole('link', { name: /Columbus, OH.*Open in maps/ })
    ).toBeVisible();
    await expect(
      page.getByRole('link', { name: /ask for admissions/ })
    ).toBeVisible();
    await expectAccessible(page);

    await page.context().setOffline(true);
    await button(page, 'Start Live Visit').click();
    await writeNote(page, 'Bright library', 'Pro');
    await page.context().setOffline(false);
    await button(parents, 'Join live visit').click();
    await expect(feedEntries(parents)).toContainText(['Bright library']);
    await button(page, 'End visit').click();
    await button(page, 'End and reflect').click();
    await expect(page).toHaveURL(/\/reflect\//);
    await expectSynced(page);
    expect(await read(monday)).toMatchObject({ state: 'completed', notes });

    await openPlanned();
    await planFor(page, GRANVILLE).getByText(GRANVILLE.name).click();
    await button(page, 'Cancel this visit').click();
    await button(page, 'Cancel visit').click();
    await button(page, 'Reschedule').click();
    await field(page, 'Date').fill('10/12/26');
    await button(page, 'Save plan').click();
    await expect(shown(page, /^In 182 days · .*\s11:30 AM$/)).toBeVisible();

    await button(page, 'Start Live Visit').click();
    await expectSynced(page);
    await openVisit(parents, server, postponed);
    await button(page, 'Started by mistake? Undo').click();
    await expect(shown(parents, /^In 182 days/)).toBeVisible();
    await expect(shown(page, /^In 182 days · .*\s11:30 AM$/)).toBeVisible();
    await expectSynced(page);
  });

  await test.step('Wednesday: Tuesday’s visit is logged from its photos', async () => {
    await travelTo('2026-04-15T08:00-05:00', page, parents);
    await page.goto(`${server.url}/app/visits/past`);
    await button(page, 'Log a past visit').click();
    await pickCollege(page, BEREA.name);
    await field(page, 'Date').fill('4/14/26');
    const photos = ['2026:04:14 11:40:00', '2026:04:14 10:15:00'].map(takenAt);
    await pickFromLibrary(page, 'Add photos', await Promise.all(photos));
    await expect(shown(page, '2 photos chosen')).toBeVisible();
    await page
      .getByRole('switch', { name: /^Only me.*Pat Guardian will see/ })
      .click();
    await button(page, 'Save visit').click();
    await expect(feedEntries(page)).toHaveCount(2);
    await expectSynced(page);
    const { notes: kept, entries } = await read(tuesday);
    expect([kept, ...entries.map(({ createdAt }) => createdAt)]).toEqual([
      'Ask for Jo',
      '2026-04-14T14:15:00.000Z',
      '2026-04-14T15:40:00.000Z',
    ]);
    const shared = await succeeded(parent.get(`/visits/${tuesday.id}`));
    expect(shared.entries).toEqual([]);
    const stored = await server.app.media.get(
      `${entries[0].mediaKey}.full.jpg`
    );
    expect((await sharp(stored).metadata()).exif).toBeUndefined();
  });

  await test.step('Thursday: a late evening in Chicago is still Thursday at home', async () => {
    await travelTo('2026-04-16T23:10-05:00', page, parents);
    await openPlanned();
    await button(planFor(page, CHICAGO), 'Start Live Visit').click();
    await expect(page).toHaveURL(/\/visit\//);
    const visit = { id: page.url().split('/').at(-1) };
    await expectSynced(page);
    const again = await addPlan(student, CHICAGO, '2026-11-02');
    await page.goto(`${server.url}/app/visit/${again.id}`);
    await button(page, 'Start Live Visit').click();
    await expect(page).toHaveURL(new RegExp(visit.id));
    await page.context().setOffline(true);
    await writeNote(page, 'Quiet dorms', 'Pro');
    await button(page, 'End visit').click();
    await button(page, 'End and reflect').click();
    await expect(page).toHaveURL(/\/reflect\//);
    await page.context().setOffline(false);
    await expectSynced(page);

    await openVisit(parents, server, visit);
    await expect(
      shown(parents, /Thu, Apr 16, 2026.*\sArrived at 11:1\d PM Central time/)
    ).toBeVisible();
    await expect(feedEntries(parents)).toContainText([
      /11:1\d PM Central time/,
    ]);
    await openVisit(page, server, visit);
    await button(page, 'Share recap').click();
    await expect(page.getByTestId('share-preview')).toContainText(
      /Thu, Apr 16, 2026.*\sArrived at 11:1\d PM Central time/
    );
  });
});
