// What each release stored on a phone must open in this one, with no network.
import { cpSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const RELEASES = '__tests__/releases';

test.each(readdirSync(RELEASES))(
  'a phone last used with %s opens whole',
  async (release) => {
    jest.resetModules();
    const {
      changes,
      liveVisitId,
      queued = ['Note', 'Photo'],
    } = JSON.parse(readFileSync(join(RELEASES, release, 'contents.json')));
    const { disk } = require('../support/native/disk');
    disk.root = mkdtempSync(join(tmpdir(), 'visit-tracker-release-'));
    cpSync(join(RELEASES, release, 'phone'), disk.root, { recursive: true });
    await require('@/lib/device/storage/secrets').writeSecret(
      'token',
      'kept in the keychain'
    );
    require('@/stores/connection').useConnection.setState({ isOnline: false });

    await require('@/stores/launch').launch();
    const { closeRecords, useRecords, workspace } = require('@/stores/records');
    const { records, items, kept } = useRecords.getState();
    for (const { type, id, record } of changes) {
      expect(records[type][id] ?? null).toEqual(record);
    }
    expect(items.map(({ label }) => label)).toEqual(queued);
    expect(kept[`composer:${liveVisitId}`]).toMatchObject({
      note: 'Half typed',
    });

    const photos = Object.values(records.entry).filter(
      ({ kind }) => kind === 'photo'
    );
    expect(photos).toHaveLength(2);
    for (const photo of photos) {
      expect(await workspace().photos.uri(photo, 'full')).toMatch(/^file:/);
    }
    expect(require('@/stores/catalogue').useCatalogue.getState().status).toBe(
      'ready'
    );
    await closeRecords();
  }
);
