import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { firstTold, NOTHING_ABOUT_ME } from '../../core/profile/aboutMe.js';
import { TYPES } from '../../core/recordTypes.js';
import { aboutMeForm } from '../../core/schemas/aboutMeForm.js';
import {
  editAboutMe,
  withUnsentEdits,
} from '../../lib/sync/operations/aboutMe.js';
import { createPhone } from '../support/device.js';
import { startFamily } from '../support/family.js';
import { startServer } from '../support/server.js';
import { succeeded } from '../support/visits.js';

const server = await startServer();
after(server.stop);

async function phoneOf(user, context) {
  const phone = await createPhone(server.url, user);
  context.after(phone.kill);
  return phone;
}
const shownOn = (phone) => firstTold([phone.records().aboutMe.me]);

test('the form and the record have the same fields', () => {
  const fields = Object.keys(NOTHING_ABOUT_ME).sort();
  const { isShared, ...stored } = TYPES.aboutMe.fields();
  assert.deepEqual(Object.keys(stored).sort(), fields);
  assert.deepEqual(Object.keys(aboutMeForm.shape).sort(), fields);
});

test('two offline devices that tell different things end with both', async (t) => {
  const student = await server.signUp();
  const phones = [await phoneOf(student, t), await phoneOf(student, t)];
  for (const phone of phones) phone.isOnline = false;
  phones[1].clockError = 500;
  await phones[0].write(editAboutMe, { homeState: 'OH', sat: 1200 });
  await phones[0].write(editAboutMe, { majors: ['nursing', '51.0602'] });
  await phones[1].write(editAboutMe, { incomeBracket: '0-30000', sat: 1310 });
  assert.equal(shownOn(phones[0]).homeState, 'OH');

  for (const index of [1, 0, 1]) {
    phones[index].isOnline = true;
    await phones[index].settle();
  }
  const both = {
    homeState: 'OH',
    incomeBracket: '0-30000',
    sat: 1310,
    majors: ['nursing', '51.0602'],
  };
  for (const phone of phones) {
    assert.deepEqual(shownOn(phone), { ...NOTHING_ABOUT_ME, ...both });
  }
});

test('a parent has the student’s only while it is shared', async (t) => {
  const { student, parent } = await startFamily(server);
  const phone = await phoneOf(parent, t);
  phone.app.following.follow(student.id);
  async function stateSeenAfter(fields) {
    await succeeded(student.patch('/about-me', fields));
    await phone.settle();
    return shownOn(phone).homeState;
  }
  assert.equal(await stateSeenAfter({ homeState: 'OH' }), null);
  assert.equal(await stateSeenAfter({ isShared: true }), 'OH');
  assert.equal(await stateSeenAfter({ homeState: 'TX' }), 'TX');
  assert.equal(await stateSeenAfter({ isShared: false }), null);
});

test('a parent’s own stays with their account, and out of the student’s', async (t) => {
  const { student, parent } = await startFamily(server);
  const phone = await phoneOf(parent, t);
  phone.app.following.follow(student.id);
  const saved = async () => (await parent.get('/me')).body.aboutMe;

  phone.isOnline = false;
  await phone.write(editAboutMe, { homeState: 'OH' });
  const meanwhile = withUnsentEdits(await saved(), phone.app.replica.items());
  assert.equal(meanwhile.homeState, 'OH');
  assert.deepEqual(shownOn(phone), NOTHING_ABOUT_ME);

  phone.isOnline = true;
  await phone.settle();
  assert.equal((await saved()).homeState, 'OH');
  assert.deepEqual((await student.get('/sync')).body.changes, []);
});

test('what is not a state or a score is refused by name', async () => {
  const student = await server.signUp();
  const refusal = async (fields) =>
    (await student.patch('/about-me', fields)).body.message;
  assert.match(await refusal({ homeState: 'ZZ' }), /home state/);
  assert.match(await refusal({ sat: 1700 }), /400 to 1600/);
  assert.match(await refusal({ zip: '4321' }), /five digits/);
  assert.match(await refusal({ majors: ['wizardry'] }), /major/);
  const four = ['nursing', 'biology', 'history', 'art'];
  assert.match(await refusal({ majors: four }), /up to 3/);
  assert.match(await refusal({ sport: 'quidditch' }), /sport/);
  assert.match(await refusal({ budget: -1 }), /budget/);
  assert.match(await refusal({ sizes: ['huge'] }), /size/);
});
