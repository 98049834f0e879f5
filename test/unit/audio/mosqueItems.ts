import { startControllers, toJanuaryInstant } from '../../support/controllers';

export const LECTURE = {
  id: 'lecture-1',
  title: 'Lecture 1',
  mosqueName: 'Riverside Mosque',
  url: 'https://audio.example/lecture-1.mp3',
  isLive: false,
  durationSec: 1800,
  recordedAt: '2027-01-08T13:00:00Z',
};

export const LIVE_STREAM = {
  ...LECTURE,
  id: 'live',
  url: 'https://audio.example/live',
  isLive: true,
  durationSec: null,
  recordedAt: null,
};

/** Plays `item` up to position 42 s, by default one minute before Dhuhr. */
export async function startListening(item, options) {
  const controllers = await startControllers({
    now: toJanuaryInstant('12:09'),
    ...options,
  });
  const { audio, player } = controllers;
  audio.playMosqueAudio(item);
  player.emit({ type: 'PROGRESS', positionSec: 42, durationSec: 0 });
  return {
    ...controllers,
    getStatus: () => audio.mosquePlayback.get()?.status,
  };
}
