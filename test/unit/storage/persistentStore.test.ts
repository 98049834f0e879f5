import { DEFAULT_SETTINGS } from '../../../src/settings/defaultSettings';
import { createPersistence } from '../../../src/storage/persistence';
import { serializeRecord } from '../../../src/storage/recordFormat';
import {
  ADHAN_PREFS_RECORD,
  SETTINGS_RECORD,
} from '../../../src/storage/records';
import { createFakeStorage } from '../../fakes/fakeStorage';

let storage;
const openStore = (definition = SETTINGS_RECORD) =>
  createPersistence(storage).openStore(definition);
const storeSettings = fields =>
  storage.items.set('settings', serializeRecord(fields));

beforeEach(() => {
  storage = createFakeStorage();
});

describe('reading', () => {
  it('gives the defaults for an empty device, and writes nothing', async () => {
    expect((await openStore()).get()).toEqual(DEFAULT_SETTINGS);
    expect(storage.items.size).toBe(0);
  });

  it('opens a record of format version 1', async () => {
    storage.items.set('settings', '{"version":1,"data":{"method":"ISNA"}}');

    expect((await openStore()).get().method).toBe('ISNA');
  });

  it('replaces one invalid field with its default and keeps the rest', async () => {
    storeSettings({ volume: 7, method: 'ISNA' });

    expect((await openStore()).get()).toMatchObject({
      volume: 0.8,
      method: 'ISNA',
    });
  });

  it('keeps the valid adjustments beside an invalid one', async () => {
    storeSettings({
      adjustments: { ...DEFAULT_SETTINGS.adjustments, Fajr: 99, Isha: 5 },
    });

    expect((await openStore()).get().adjustments).toMatchObject({
      Fajr: 0,
      Isha: 5,
    });
  });

  it('keeps an adhan switched off when its voice is invalid', async () => {
    storage.items.set(
      'adhanPrefs',
      serializeRecord({ Fajr: { enabled: false, voiceId: 4 } }),
    );

    expect((await openStore(ADHAN_PREFS_RECORD)).get().Fajr).toMatchObject({
      enabled: false,
      voiceId: 'besim-azemi-fajr',
    });
  });

  it('reads the backup when the record is truncated', async () => {
    const store = await openStore();
    store.update({ method: 'EGYPT' });
    await store.flush();
    storage.items.set('settings', storage.items.get('settings').slice(0, 40));

    expect((await openStore()).get().method).toBe('EGYPT');
  });

  it('never overwrites a record of a later format version', async () => {
    const laterRecord = '{"version":2,"data":{}}';
    storage.items.set('settings', laterRecord);
    const store = await openStore();
    store.update({ volume: 0.5 });
    await store.flush();

    expect(storage.items.get('settings')).toBe(laterRecord);
  });
});

describe('after a failed read', () => {
  let store;

  beforeEach(async () => {
    storeSettings({ method: 'KARACHI' });
    storage.faults.failsReads = true;
    store = await openStore();
    store.update({ volume: 0.5 });
    await store.flush();
  });

  it('reports the failure and leaves the record untouched', () => {
    expect(store.status.get()).toBe('READ_FAILED');
    expect(storage.items.get('settings')).toBe(
      serializeRecord({ method: 'KARACHI' }),
    );
  });

  it('merges the changes into the record once it can be read', async () => {
    storage.faults.failsReads = false;
    await store.flush();

    expect((await openStore()).get()).toMatchObject({
      method: 'KARACHI',
      volume: 0.5,
    });
  });
});

describe('writing', () => {
  it('lands writes in order when the first is slow', async () => {
    const store = await openStore();
    const { setItem } = storage;
    storage.setItem = jest
      .fn(setItem)
      .mockImplementationOnce(async (key, value) => {
        store.update({ volume: 0.2 });
        await new Promise(setImmediate);
        await setItem(key, value);
      });
    store.update({ volume: 0.1 });
    await store.flush();
    await store.flush();

    expect((await openStore()).get().volume).toBe(0.2);
  });

  it('keeps a change that failed to save, and saves it on a retry', async () => {
    const store = await openStore();
    storage.faults.failsWrites = true;
    store.update({ volume: 0.3 });
    await store.flush();
    expect(store.status.get()).toBe('WRITE_FAILED');

    storage.faults.failsWrites = false;
    await store.flush();
    expect((await openStore()).get().volume).toBe(0.3);
  });

  it('removes the record and its backup on clear', async () => {
    const store = await openStore();
    store.update({ volume: 0.3 });
    await store.flush();
    await store.clear();

    expect(storage.items.size).toBe(0);
  });
});
