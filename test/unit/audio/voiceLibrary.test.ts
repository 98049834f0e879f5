import { BUNDLED_VOICES } from '../../../src/audio/voices';
import { CHIME_VOICE_ID } from '../../../src/settings/adhanPrefs';
import {
  flushPromises,
  startControllers,
  toJanuaryInstant,
} from '../../support/controllers';

const NOW = toJanuaryInstant('10:00');
const startLibrary = settings => startControllers({ now: NOW, settings });

describe('the bundled voices', () => {
  it.each([
    ['ADHAN', 4],
    ['FAJR_ADHAN', 2],
    ['DUA', 1],
  ])('of kind %s number %i', async (kind, voiceCount) => {
    const { voices } = await startLibrary();

    expect(voices.listVoices(kind)).toHaveLength(voiceCount);
  });

  it('are unavailable where the build lacks the recording', async () => {
    const { voices, player } = await startLibrary();
    player.faults.missingRecordingIds.add('kalkan-fajr');

    expect(voices.listVoices('FAJR_ADHAN')).toMatchObject([
      { id: 'besim-azemi-fajr', isAvailable: true },
      { id: 'kalkan-fajr', isAvailable: false },
    ]);
  });

  it('give the dua the duration of its excerpt', () => {
    const dua = BUNDLED_VOICES.find(voice => voice.kind === 'DUA');

    expect(dua.durationSec).toBeCloseTo(23.7);
  });
});

describe('previewVoice', () => {
  it.each(['shalqar', CHIME_VOICE_ID])('marks %s until its end', async id => {
    const { audio, voices, player } = await startLibrary();
    voices.previewVoice('asim-javed');

    voices.previewVoice(id);
    expect(audio.previewVoiceId.get()).toBe(id);
    expect(player.getPlayingTrackId()).toBe(id);

    player.finishTrack();
    expect(audio.previewVoiceId.get()).toBeNull();
  });

  it.each([
    ['ERROR', 1],
    ['ENDED', 0],
  ])('after the player event %s reports %i failures', async (type, count) => {
    const { voices, player } = await startLibrary();
    const onFailure = jest.fn();
    voices.previewVoice('shalqar', onFailure);

    player.emit({ type });

    expect(onFailure).toHaveBeenCalledTimes(count);
  });

  it('follows the volume sliders while it plays', async () => {
    const { core, voices, player } = await startLibrary({ fajrVolume: 0.5 });

    voices.previewVoice('kalkan-fajr');
    expect(player.state.volume).toBe(0.5);

    core.settings.update({ fajrVolume: 0.2 });
    expect(player.state.volume).toBe(0.2);
  });
});

describe('importVoice', () => {
  it.each([
    ['Our imam.mp3', 'Our imam'],
    ['أذان.المغرب.M4A', 'أذان.المغرب'],
    ['.wav', '.wav'],
  ])('lists "%s" as "%s", also after a restart', async (name, title) => {
    const { importFile, restartAt } = await startLibrary();

    const { voiceId } = await importFile('DUA', { name });
    const { voices } = await restartAt(NOW);

    expect(voices.listVoices('DUA').at(-1)).toEqual({
      id: voiceId,
      title,
      isImported: true,
      isAvailable: true,
    });
  });

  it('checks the file at volume 0, then stops it', async () => {
    const { player, importFile } = await startLibrary();

    await importFile('ADHAN');

    expect(player.playCalls).toMatchObject([{ volume: 0 }]);
    expect(player.state.queue).toEqual([]);
  });

  it.each([
    [{ sizeBytes: 30_000_000 }, 'IMPORTED', 1],
    [{ sizeBytes: 30_000_001 }, 'TOO_LARGE', 0],
    [{ name: 'adhan.mp3.ogg' }, 'UNSUPPORTED_TYPE', 0],
  ])('answers %j with %s after %i copies', async (file, status, copyCount) => {
    const { services, importFile } = await startLibrary();
    const copyFile = jest.spyOn(services.audioFiles, 'importFile');

    expect(await importFile('ADHAN', file)).toMatchObject({ status });
    expect(copyFile).toHaveBeenCalledTimes(copyCount);
  });

  it.each([
    [
      'CANCELLED',
      'the picker is closed',
      ({ audioFiles }) =>
        jest.spyOn(audioFiles, 'pickFile').mockResolvedValue(null),
    ],
    [
      'TOO_LARGE',
      'only the copy reveals the size',
      ({ audioFiles }) => {
        const copyFile = audioFiles.importFile;
        audioFiles.importFile = file =>
          copyFile({ ...file, sizeBytes: 31_000_000 });
      },
    ],
    [
      'COPY_FAILED',
      'the device is full',
      ({ audioFiles }) =>
        jest
          .spyOn(audioFiles, 'importFile')
          .mockRejectedValue(new Error('ENOSPC')),
    ],
    [
      'UNPLAYABLE',
      'the player cannot decode the file',
      ({ audioPlayer }) => {
        audioPlayer.play = async () =>
          audioPlayer.emit({ type: 'ERROR', message: 'Source error' });
      },
    ],
    [
      'UNPLAYABLE',
      'the file is empty',
      ({ audioPlayer }) => {
        audioPlayer.play = async () => audioPlayer.emit({ type: 'ENDED' });
      },
    ],
    [
      'PLAYER_BUSY',
      'the adhan is playing',
      ({ clock }) => clock.stepTo(toJanuaryInstant('12:10')),
    ],
  ])('answers %s, and keeps nothing, when %s', async (status, _, arrange) => {
    const { services, voices, importFile } = await startLibrary();
    arrange(services);

    expect(await importFile('ADHAN', { sizeBytes: null })).toEqual({ status });
    expect(voices.importedVoices.get()).toEqual([]);
    expect(services.audioFiles.fileNames.size).toBe(0);
  });
});

describe('removal', () => {
  it('deletes the file of that voice only', async () => {
    const { services, voices, importFile } = await startLibrary();
    const { voiceId } = await importFile('ADHAN', { name: 'old.mp3' });
    await importFile('ADHAN', { name: 'new.mp3' });

    await voices.removeVoice(voiceId);

    expect(voices.importedVoices.get()).toMatchObject([{ title: 'new' }]);
    expect([...services.audioFiles.fileNames]).toEqual(['2-new.mp3']);
  });

  it('returns a prayer that used the voice to its default', async () => {
    const { core, voices, importFile } = await startLibrary();
    const { voiceId } = await importFile('FAJR_ADHAN');
    const fajrPref = { ...core.adhanPrefs.get().Fajr, duaAfter: true };
    core.adhanPrefs.update({ Fajr: { ...fajrPref, voiceId } });

    await voices.removeVoice(voiceId);

    expect(core.adhanPrefs.get().Fajr).toEqual(fajrPref);
  });

  it('returns the dua to its default', async () => {
    const { core, voices, importFile } = await startLibrary();
    const { voiceId } = await importFile('DUA');
    core.settings.update({ duaVoiceId: voiceId });

    await voices.removeVoice(voiceId);

    expect(core.settings.get().duaVoiceId).toBe('dua-after-adhan');
  });

  it('stops a preview of the voice', async () => {
    const { voices, player, importFile } = await startLibrary();
    const { voiceId } = await importFile('ADHAN');
    voices.previewVoice(voiceId);

    await voices.removeVoice(voiceId);

    expect(player.state.queue).toEqual([]);
  });

  it('leaves no file and no record after a reset', async () => {
    const { services, core, voices, importFile, runSeconds } =
      await startLibrary();
    await importFile('ADHAN');

    await core.persistence.clearAll();
    await voices.removeAllVoices();
    runSeconds(120);
    await flushPromises();

    expect(services.audioFiles.fileNames.size).toBe(0);
    expect([...services.storage.items.keys()]).toEqual([]);
  });
});
