import { startRuntime } from '../../../src/runtime/startRuntime';
import { HOUR_MS } from '../../../src/time/durations';
import { flushPromises, toJanuaryInstant } from '../../support/controllers';
import { createHouseholdServices, LONDON } from '../../support/households';
import { seedLinkedMosque } from '../../support/linkedMosque';
import { createMosqueDetails } from '../../support/mosqueDetails';

it('leaves nothing on the device for two days after a reset during the adhan', async () => {
  const services = createHouseholdServices({
    now: toJanuaryInstant('18:10'),
    settings: { ...LONDON, nightModeOn: true },
  });
  const { audioFiles, audioPlayer, clock, display, notifier, storage } =
    services;
  seedLinkedMosque(services, createMosqueDetails());
  audioFiles.picker.nextFile = { uri: 'dua', name: 'dua.mp3', sizeBytes: 1 };
  const runtime = await startRuntime(services);
  const { voiceId } = await runtime.voices.importVoice('DUA');
  runtime.settings.update({ duaVoiceId: voiceId });
  clock.stepTo(toJanuaryInstant('18:11'));
  runtime.alerts.startMute('NEXT_ADHAN');

  await runtime.resetAllData();
  for (let hour = 0; hour < 48; hour += 1) {
    clock.stepBy(HOUR_MS);
    await flushPromises();
  }

  expect({
    storageKeys: [...storage.items.keys()],
    fileNames: [...audioFiles.fileNames],
    notificationIds: [...notifier.pending.keys()],
    queue: audioPlayer.state.queue,
    brightness: display.state.brightness,
  }).toEqual({
    storageKeys: [],
    fileNames: [],
    notificationIds: [],
    queue: [],
    brightness: null,
  });
});
