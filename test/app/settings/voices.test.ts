import { screen } from '@testing-library/react-native';
import { applyChange, pressTestIds } from '../../support/renderApp';
import {
  createServices,
  importFile,
  openPage,
  pressLabel,
  restartOnPage,
  stepToPrayer,
} from './settingsApp';

async function openVoices(prayer, services) {
  const app = await openPage('adhan', services);
  await pressTestIds(`adhan-voice-${prayer}`);
  return app;
}

const listChoiceIds = () =>
  screen
    .getAllByRole('radio')
    .map(row => row.props.testID.replace('voice-', ''));
const listVoiceIds = runtime =>
  Object.values(runtime.adhanPrefs.get()).map(pref => pref.voiceId);

describe('choosing', () => {
  test('a prayer after Fajr has four voices and the chime', async () => {
    await openVoices('Asr');
    expect(listChoiceIds()).toEqual([
      'asim-javed',
      'aaqib-azeez',
      'moazzam-mirza',
      'shalqar',
      'chime-prayer',
    ]);
  });

  test('Fajr has its own two voices and the chime', async () => {
    await openVoices('Fajr');
    expect(listChoiceIds()).toEqual([
      'besim-azemi-fajr',
      'kalkan-fajr',
      'chime-prayer',
    ]);
  });

  test('a choice applies to its prayer alone', async () => {
    await openVoices('Asr');
    await pressTestIds('voice-chime-prayer', 'dialog-close');
    expect(screen.getByTestId('adhan-voice-Asr')).toHaveTextContent(
      /Chime only/,
    );
    expect(screen.getAllByText('Asim Javed')).toHaveLength(3);
  });

  test('one voice can be used for every prayer except Fajr', async () => {
    const { runtime } = await openVoices('Asr');
    await pressTestIds('voice-shalqar', 'share-voice');
    expect(listVoiceIds(runtime)).toEqual([
      'besim-azemi-fajr',
      'shalqar',
      'shalqar',
      'shalqar',
      'shalqar',
    ]);
  });

  test('a recording that the build lacks is marked, and is no choice', async () => {
    const services = createServices();
    services.audioPlayer.faults.missingRecordingIds.add('shalqar');
    await openVoices('Asr', services);
    expect(screen.getByTestId('voice-shalqar')).toHaveTextContent(
      /Not included/,
    );
    expect(listChoiceIds()).not.toContain('shalqar');
  });

  test('a prayer whose recording the build lacks says so', async () => {
    const services = createServices();
    services.audioPlayer.faults.missingRecordingIds.add('besim-azemi-fajr');
    await openPage('adhan', services);
    expect(screen.getByTestId('adhan-voice-Fajr')).toHaveTextContent(
      /Recording missing/,
    );
  });
});

describe('a preview', () => {
  test('plays a voice without choosing it', async () => {
    const { services } = await openVoices('Asr');
    await pressTestIds('preview-shalqar');
    expect(services.audioPlayer.getPlayingTrackId()).toBe('shalqar');
    expect(screen.getByTestId('voice-asim-javed')).toBeChecked();
  });

  test.each([
    ['on a second press', 'preview-shalqar'],
    ['when the dialog closes', 'dialog-close'],
  ])('stops %s', async (_, testId) => {
    const { services } = await openVoices('Asr');
    await pressTestIds('preview-shalqar', testId);
    expect(services.audioPlayer.getPlayingTrackId()).toBeNull();
  });

  test('that fails shows a message', async () => {
    const { services } = await openVoices('Asr');
    services.audioPlayer.faults.rejectsPlay = true;
    await pressTestIds('preview-shalqar');
    expect(screen.getByTestId('voice-failure')).toHaveTextContent(
      /could not play that recording/,
    );
  });
});

describe('an imported recording', () => {
  test('is chosen, and plays at its prayer after a restart', async () => {
    const { services } = await openVoices('Asr');
    await importFile(services, 'Village.mp3');
    await stepToPrayer(await restartOnPage('adhan', services), 'Asr');
    expect(services.audioPlayer.getPlayingTrackId()).toBe('1-Village.mp3');
  });

  test('of a regular adhan is not offered for Fajr', async () => {
    const { services } = await openVoices('Asr');
    await importFile(services, 'Village.mp3');
    await pressTestIds('dialog-close', 'adhan-voice-Fajr');
    expect(screen.getByTestId('voice-dialog')).not.toHaveTextContent(/Village/);
  });

  test('of the dua follows the adhan', async () => {
    const app = await openPage('adhan');
    await pressTestIds('dua-switch', 'dua-voice');
    await importFile(app.services, 'Dua.m4a');
    await stepToPrayer(app, 'Asr');
    expect(app.services.audioPlayer.state.queue).toEqual([
      'asim-javed',
      '1-Dua.m4a',
    ]);
  });

  test('is removed after a confirmation, and the default voice returns', async () => {
    const { services } = await openVoices('Asr');
    await importFile(services, 'Village.mp3');
    await pressLabel('Remove: Village');
    await pressTestIds('dialog-confirm');
    expect(services.audioFiles.fileNames.size).toBe(0);
    expect(screen.getByTestId('voice-asim-javed')).toBeChecked();
  });

  test('stays when its removal is cancelled', async () => {
    const { services } = await openVoices('Asr');
    await importFile(services, 'Village.mp3');
    await pressLabel('Remove: Village');
    await pressTestIds('dialog-cancel');
    expect(screen.getByRole('radio', { name: /Village/ })).toBeChecked();
  });
});

describe('a refused import says why and changes nothing', () => {
  function expectRefusal(services, expectedMessage) {
    expect(screen.getByTestId('voice-failure')).toHaveTextContent(
      expectedMessage,
    );
    expect(screen.getByTestId('voice-asim-javed')).toBeChecked();
    expect(services.audioFiles.fileNames.size).toBe(0);
  }

  test('for a file over 30 MB', async () => {
    const { services } = await openVoices('Asr');
    await importFile(services, 'Long.wav', 30_000_001);
    expectRefusal(services, /larger than 30 MB/);
  });

  test('for an unsupported type', async () => {
    const { services } = await openVoices('Asr');
    await importFile(services, 'Adhan.flac');
    expectRefusal(services, /MP3, M4A, WAV/);
  });

  test('for a file that does not play', async () => {
    const { services } = await openVoices('Asr');
    services.audioPlayer.faults.rejectsPlay = true;
    await importFile(services, 'Notes.mp3');
    expectRefusal(services, /does not play/);
  });

  test('for a file that cannot be copied', async () => {
    const { services } = await openVoices('Asr');
    jest
      .spyOn(services.audioFiles, 'importFile')
      .mockRejectedValue(new Error('ENOSPC'));
    await importFile(services, 'Village.mp3');
    expectRefusal(services, /could not be copied/);
  });

  test('for a check that a phone call interrupts', async () => {
    const { services } = await openVoices('Asr');
    jest.spyOn(services.audioPlayer, 'play').mockResolvedValue();
    await importFile(services, 'Village.mp3');
    await applyChange(() => services.audioPlayer.emit({ type: 'INTERRUPTED' }));
    expectRefusal(services, /Another sound interrupted/);
  });
});

test('a cancelled import shows no message', async () => {
  await openVoices('Asr');
  await pressTestIds('import-voice');
  expect(screen.queryByTestId('voice-failure')).toBeNull();
  expect(screen.getByText('Import a recording')).toBeOnTheScreen();
});
