import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { draftOver, readDraft, textsOf } from '../../core/drafts.js';
import { holds } from '../support/rankingProperties.js';

/** A form that is reopened for every step, on a draft that went through storage. */
function formOn(saved, choices) {
  const form = {
    saved,
    store(draft) {
      form.stored = draft && JSON.parse(JSON.stringify(draft));
    },
    open: () => draftOver(form.saved, form.stored, form.store, choices),
    setAside: () => form.open().setAside.map(({ value }) => value),
  };
  return form;
}

test('stars given since a draft began stand, beside the rest of the draft', () => {
  const form = formOn({}, ['housing', 'dining']);
  form.open().change('housing', 2);
  form.open().change('dining', 3);
  form.saved = { housing: 5 };
  assert.deepEqual(form.open().values, { housing: 5, dining: 3 });
  assert.deepEqual(form.setAside(), [2]);
  assert.equal(form.open().remainder, undefined);
});

test('the beginning of an answer gives way to the whole of it', () => {
  const form = formOn({});
  form.open().change('feel', 'Quiet and ');
  form.saved = { feel: 'quiet and green' };
  assert.deepEqual(readDraft(form.saved, form.stored), {
    edits: {},
    setAside: [],
  });
});

test('other words are set aside, through typing and saving, until they are dealt with', () => {
  const outcomes = {
    choose: 'Loud',
    keepBoth: 'Calm!\n\nLoud',
    discard: 'Calm!',
  };
  for (const [action, text] of Object.entries(outcomes)) {
    const form = formOn({ text: '' });
    form.open().change('text', 'Loud');
    form.saved = { text: 'Calm' };
    form.open().change('text', 'Calm!');
    form.store(form.open().remainder);
    form.saved = { text: 'Calm!' };
    assert.deepEqual(textsOf(form.stored, ['text']), ['Loud']);
    form.open().setAside[0][action]();
    assert.deepEqual([form.open().values.text, form.setAside()], [text, []]);
  }
});

test('a field changed back leaves no draft', () => {
  const form = formOn({ text: 'Calm' });
  form.open().change('text', 'Calm ');
  assert.equal(form.open().values.text, 'Calm ');
  form.open().change('text', 'Calm');
  assert.equal(form.stored, undefined);
});

test('a draft of release 0.1.0 opens whole, and replaces nothing', () => {
  const saved = { name: 'Nora', title: 'Dean', email: '', housing: 5 };
  const draft = {
    name: 'Nora P',
    title: 'Coach',
    email: 'n@',
    housing: 2,
    dining: 4,
  };
  assert.deepEqual(readDraft(saved, draft), {
    edits: { name: 'Nora P', email: 'n@', dining: 4 },
    setAside: [
      { name: 'title', value: 'Coach' },
      { name: 'housing', value: 2 },
    ],
  });
});

test('however typing and saves elsewhere interleave, no word goes', () => {
  const steps = fc.array(fc.constantFrom('type', 'saveElsewhere', 'save'));
  holds(steps, (actions) => {
    const form = formOn({ text: '' });
    const [typed, elsewhere] = [[], []];
    actions.forEach((action, index) => {
      const word = `<${index}>`;
      const draft = form.open();
      if (action === 'type') {
        typed.push(word);
        draft.change('text', draft.values.text + word);
      } else if (action === 'saveElsewhere') {
        elsewhere.push(word);
        form.saved = { text: form.saved.text + word };
      } else {
        form.saved = draft.values;
        form.store(draft.remainder);
      }
    });
    const onScreen = [form.open().values.text, ...form.setAside()].join();
    assert.ok(typed.every((word) => onScreen.includes(word)));
    assert.ok(elsewhere.every((word) => form.saved.text.includes(word)));
  });
});
