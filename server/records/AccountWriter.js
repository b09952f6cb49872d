import { isDeepStrictEqual } from 'node:util';
import { mergeCopy, mergeEdit, unlessEmptied } from '../../core/merge.js';
import {
  audienceOf,
  isSwitchedOn,
  SWITCHED_TYPES,
  textFieldsOf,
} from '../../core/records.js';
import { EVERY_PARENT, SHARE_SWITCH, TYPES } from '../../core/recordTypes.js';
import {
  editsErasedWith,
  MAX_OTHER_VERSIONS,
  otherVersionsOf,
  withEditIds,
} from '../../core/textVersions.js';
import { requireRoomForRecord } from '../capacity.js';
import { believed, now } from '../clock.js';
import { requestErasure } from '../erasure/eraser.js';
import { notPossible } from '../errors.js';
import { findRow, findRowsOfTypes, readShareSwitch } from './read.js';
import { shortId, storeRow } from './storeRow.js';

/** A row as core/merge.js takes it. A keyed row with no times was last set whole. */
function stateOf({ type, record, fieldTimes, updatedAt }) {
  const setWhole = TYPES[type].key ? Object.keys(record) : [];
  const times = fieldTimes
    ? Object.entries(JSON.parse(fieldTimes))
    : setWhole.map((field) => [field, updatedAt]);
  return {
    record,
    times: Object.fromEntries(
      times.map(([field, at]) => [field, believed(at)])
    ),
  };
}

function requireRoomForVersions(type, record) {
  const isCrowded = (field) =>
    otherVersionsOf(record, field).length > MAX_OTHER_VERSIONS;
  if (textFieldsOf(type).some(isCrowded)) {
    throw notPossible(
      'This text has too many versions. Choose among them, then retry.'
    );
  }
}

/** Every change to a text gets an id, whether or not its sender gave one. */
function merge(type, state, fields, edit) {
  const { record, times } = mergeEdit(type, state, fields, edit);
  const isRetyped = (field) => record[field] !== state.record[field];
  const needsId = !edit.editId && textFieldsOf(type).some(isRetyped);
  return { record: needsId ? withEditIds(record, [shortId()]) : record, times };
}

const widerOf = (a, b) => (a && b && a !== b ? EVERY_PARENT : (a ?? b));

/** Writes one account's records, inside the transaction that holds its lock. */
export class AccountWriter {
  #cache;

  constructor(db, owner, cache) {
    this.#cache = cache;
    this.db = db;
    this.owner = owner;
    this.seq = owner.seq;
    this.afterCommit = [];
  }

  find(type, id) {
    return findRow(this.db, { type, id, ownerId: this.owner.id });
  }

  /** The row with this client-made id, whichever account it is in. */
  findAnywhere(type, id) {
    return this.#cache.find({ type, id });
  }

  /** Stores a record whose id the client made. The caller has checked the id. */
  async create(type, record, { authorId, at }) {
    await requireRoomForRecord(this, record);
    const { id, visitId } = record;
    return this.#store({ type, id, visitId, authorId, updatedAt: at }, record);
  }

  /** Merges an edit, `{at, base?, editId?}`, into a row. Returns the record. */
  edit(row, fields, edit) {
    const merged = merge(row.type, stateOf(row), fields, edit);
    return this.#storeMerged(row, merged, edit.at);
  }

  /** Merges a device's whole copy of the record into its row. */
  takeCopy(row, copy, at) {
    const merged = mergeCopy(row.type, stateOf(row), copy, at);
    return this.#storeMerged(row, merged, at);
  }

  /**
   * Edits a keyed record, or with null removes it, unless a later edit did. One
   * that is not there yet starts from `edit.blank`, or its type's.
   */
  async set(type, id, fields, { blank = TYPES[type].blank, ...edit }) {
    const row = await this.find(type, id);
    if (row?.record && fields) return this.edit(row, fields, edit);
    // Words with a base outlive a removal that their writer had not seen.
    const isTyped = fields && edit.base;
    if (row && edit.at < believed(row.updatedAt) && !isTyped) return row.record;

    const { visitId } = { ...row, ...fields };
    const start = { ...row, type, id, visitId, updatedAt: edit.at };
    if (!fields) return this.#store({ ...start, fieldTimes: null }, null);
    const state = { record: { ...blank }, times: {} };
    const { record, times } = merge(type, state, fields, edit);
    const authorId = record[TYPES[type].author];
    const fieldTimes = JSON.stringify(times);
    return this.#store({ ...start, authorId, fieldTimes }, record);
  }

  /** Stores the tombstone of a record that this server never had. */
  createErased({ type, id, erasedEdits }, at) {
    return this.#store({ type, id, erasedEdits, updatedAt: at }, null);
  }

  /** Sets fields that the server itself decides, whenever they were edited. */
  overrule(row, fields) {
    const record = { ...row.record, ...fields };
    return this.#store({ ...row, updatedAt: now() }, record);
  }

  /** Erases a record's content for good, and leaves its tombstone. */
  async erase(row) {
    if (row.record === null) return;
    await this.#store({ ...row, fieldTimes: null, updatedAt: now() }, null);
  }

  async #storeMerged(row, { record, times }, at) {
    const timed = { ...row, fieldTimes: JSON.stringify(times) };
    if (isDeepStrictEqual(record, row.record)) {
      // At most the times moved, so devices have nothing to pull.
      return this.#store(timed, record, row.seq);
    }
    requireRoomForVersions(row.type, record);
    const last = believed(row.updatedAt) || now();
    const updatedAt = at > last ? at : last;
    return this.#store({ ...timed, updatedAt }, record);
  }

  /** Stores `content` in place of what the row held. */
  async #store(row, content, seq = (this.seq += 1)) {
    const { type, updatedAt } = row;
    const ownerId = this.owner.id;
    const record = content && unlessEmptied(type, { ...content, updatedAt });
    const isSwitch = type === SHARE_SWITCH.type;
    const isSharing = isSwitch
      ? isSwitchedOn(record)
      : TYPES[type].whileShared && (await readShareSwitch(this.db, ownerId));
    const audience = audienceOf({ type, record }, isSharing);
    const everShownTo = widerOf(row.everShownTo, audience);

    this.#cache.forget(row);
    if (row.record && !record) requestErasure(this);
    const last = content ?? row.record;
    const erasedEdits =
      !record && last && TYPES[type].texts
        ? editsErasedWith(last, row.erasedEdits)
        : row.erasedEdits;
    const stored = { ...row, ownerId, record, everShownTo, erasedEdits };
    storeRow(this.db, stored, seq);
    if (isSwitch && isSharing !== isSwitchedOn(row.record)) {
      await this.#announceSwitched();
    }
    return record;
  }

  /** Numbers anew what the share switch has shown or hidden, so that feeds carry it. */
  async #announceSwitched() {
    const rows = await findRowsOfTypes(this.db, this.owner.id, SWITCHED_TYPES);
    for (const row of rows) {
      if (row.record && row.type !== SHARE_SWITCH.type) {
        await this.#store(row, row.record);
      }
    }
  }
}
