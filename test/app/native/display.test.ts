import {
  brightnessModule,
  setAppState,
  setPlatform,
} from '../../support/nativeModules';
import { deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createDisplay } from '../../../src/native/display';
import { createFakeStorage } from '../../fakes/fakeStorage';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const USER_LEVEL = 0.7;

let screenLevel;
let storage;

beforeEach(() => {
  screenLevel = USER_LEVEL;
  storage = createFakeStorage();
  deactivateKeepAwake.mockClear();
  brightnessModule.getSystemBrightnessLevel.mockResolvedValue(USER_LEVEL);
  brightnessModule.getBrightnessLevel.mockImplementation(
    async () => screenLevel,
  );
  brightnessModule.setBrightnessLevel.mockImplementation(level => {
    screenLevel = level;
  });
});

describe('Android', () => {
  beforeEach(() => setPlatform('android'));

  test('dims the window', async () => {
    await createDisplay(storage).dimBrightness(0.3);
    expect(screenLevel).toBe(0.3);
  });

  test('sets no override when the system is darker than the level', async () => {
    brightnessModule.getSystemBrightnessLevel.mockResolvedValue(0.1);
    await createDisplay(storage).dimBrightness(0.3);
    expect(screenLevel).toBe(-1);
  });

  test('applies calls in order', async () => {
    const display = createDisplay(storage);
    await Promise.all([
      display.dimBrightness(0.3),
      display.restoreBrightness(),
    ]);
    expect(screenLevel).toBe(-1);
  });
});

describe('iOS', () => {
  test("never dims to above the user's level", async () => {
    screenLevel = 0;
    const display = createDisplay(storage);
    await display.maximizeBrightness();
    await display.dimBrightness(0.3);
    expect(screenLevel).toBe(0);
  });

  test("restores the user's level after several changes", async () => {
    const display = createDisplay(storage);
    await display.dimBrightness(0.3);
    await display.maximizeBrightness();
    await display.restoreBrightness();
    expect(brightnessModule.setBrightnessLevel.mock.calls.flat()).toEqual([
      0.3,
      1,
      USER_LEVEL,
    ]);
  });

  test("restores the user's level after a crash", async () => {
    await createDisplay(storage).dimBrightness(0.3);
    await createDisplay(storage).restoreBrightness();
    expect(screenLevel).toBe(USER_LEVEL);
  });

  test("does not take the level that a crash left for the user's", async () => {
    await createDisplay(storage).dimBrightness(0.3);
    const restartedDisplay = createDisplay(storage);
    await restartedDisplay.dimBrightness(0.3);
    await restartedDisplay.restoreBrightness();
    expect(screenLevel).toBe(USER_LEVEL);
  });

  test('keeps a level that the user set after the last restore', async () => {
    const display = createDisplay(storage);
    await display.dimBrightness(0.3);
    await display.restoreBrightness();
    screenLevel = 0.5;
    await display.restoreBrightness();
    expect(screenLevel).toBe(0.5);
  });

  test('dims and restores when storage is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    storage.faults.failsWrites = true;
    const display = createDisplay(storage);
    await display.dimBrightness(0.3);
    await display.restoreBrightness();
    expect(brightnessModule.setBrightnessLevel.mock.calls.flat()).toEqual([
      0.3,
      USER_LEVEL,
    ]);
  });

  test.each([
    ['inactive', 0],
    ['background', 1],
  ])(
    'in the %s state, keep-awake is released %i times',
    (state, expectedCount) => {
      setAppState(state);
      createDisplay(storage).setKeepAwake(false);
      expect(deactivateKeepAwake).toHaveBeenCalledTimes(expectedCount);
    },
  );
});
