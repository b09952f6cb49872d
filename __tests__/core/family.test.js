import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkNews } from '../../core/family.js';

const link = { id: 'link', studentName: 'Sam' };
const none = { active: [], pending: [] };
const asked = { active: [], pending: [link] };
const linked = { active: [link], pending: [] };

test('a parent hears when a link begins or ends, and of nothing else', () => {
  assert.match(linkNews(asked, linked), /Sam approved/);
  assert.match(linkNews(asked, none), /declined or withdrawn/);
  assert.match(linkNews(linked, none), /has ended/);
  assert.doesNotMatch(linkNews(linked, none), /Sam/);
  assert.equal(linkNews(none, asked), undefined);
  assert.equal(linkNews(none, linked), undefined, 'links loading is no news');
});
