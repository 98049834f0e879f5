import { emitNativeEvent } from '../../support/nativeModules';
import { createSystemClock } from '../../../src/native/systemClock';

const NOON = Date.parse('2027-01-15T12:00:00Z');

/** Returns the ticks, as milliseconds after NOON. */
function recordTicks(startOffsetMs) {
  jest.useFakeTimers({ now: NOON + startOffsetMs });
  const ticks = [];
  createSystemClock().subscribe(now => ticks.push(now - NOON));
  return ticks;
}

test('ticks on whole seconds of the wall clock', () => {
  const ticks = recordTicks(370);
  jest.advanceTimersByTime(3000);
  expect(ticks).toEqual([1000, 2000, 3000]);
});

test('realigns after the system time is set back', () => {
  const ticks = recordTicks(0);
  jest.setSystemTime(NOON - 60_250);
  jest.advanceTimersByTime(2250);
  expect(ticks).toEqual([-59_250, -59_000, -58_000]);
});

test('a timer that fires early does not repeat a second', () => {
  const ticks = recordTicks(0);
  jest.setSystemTime(NOON - 2);
  jest.advanceTimersByTime(1002);
  expect(ticks).toEqual([1000]);
});

test('ticks on playback progress while timers are stopped', () => {
  const ticks = recordTicks(0);
  jest.setSystemTime(NOON + 5400);
  emitNativeEvent('playback-progress-updated', { position: 5 });
  expect(ticks).toEqual([5400]);
});

test('playback progress adds no tick while timers run', () => {
  const ticks = recordTicks(0);
  jest.advanceTimersByTime(1400);
  emitNativeEvent('playback-progress-updated', { position: 1 });
  expect(ticks).toEqual([1000]);
});
