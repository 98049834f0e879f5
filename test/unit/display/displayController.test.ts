import { startDisplayController } from '../../../src/runtime/displayController';
import {
  flushPromises,
  startControllers,
  toJanuaryInstant,
  toRamadanInstant,
} from '../../support/controllers';

const NIGHT = toJanuaryInstant('22:00');
const USER_BRIGHTNESS = null;

async function showClock(now, settings) {
  const controllers = await startControllers({
    now,
    settings: { nightModeOn: true, nightDimPercent: 30, ...settings },
  });
  const { core, alerts, services } = controllers;
  const controller = startDisplayController(core, alerts);
  controller.setClockVisible(true);
  return { ...controllers, ...services, controller };
}

afterEach(() => jest.restoreAllMocks());

it('keeps the screen awake whenever the app is in the foreground', async () => {
  const { display, lifecycle } = await showClock(NIGHT);
  expect(display.state.isKeptAwake).toBe(true);

  lifecycle.setForeground(false);
  expect(display.state.isKeptAwake).toBe(false);

  lifecycle.setForeground(true);
  expect(display.state.isKeptAwake).toBe(true);
});

it('restores at launch a brightness that a crash left behind', async () => {
  const { core, alerts, services } = await startControllers({ now: NIGHT });
  services.display.state.brightness = 0.3;

  startDisplayController(core, alerts);

  expect(services.display.state.brightness).toBe(USER_BRIGHTNESS);
});

it('leaves the brightness alone with night mode off', async () => {
  const { display, player } = await showClock(toJanuaryInstant('18:11'), {
    nightModeOn: false,
  });
  expect(display.state.brightness).toBe(USER_BRIGHTNESS);

  player.finishTrack();
  expect(display.state.brightness).toBe(USER_BRIGHTNESS);
});

describe('night mode', () => {
  it('first dims when the Isha adhan has ended', async () => {
    const { display, player, runSeconds } = await showClock(
      toJanuaryInstant('18:10'),
    );
    jest.spyOn(display, 'dimBrightness');

    runSeconds(120);
    expect(display.dimBrightness).not.toHaveBeenCalled();

    player.finishTrack();
    expect(display.state.brightness).toBe(0.3);
  });

  it('is at full brightness for the Fajr adhan, then at the user’s own', async () => {
    const { display, player, runSeconds } = await showClock(
      toJanuaryInstant('06:00'),
    );

    runSeconds(60);
    expect(display.state.brightness).toBe(1);

    player.finishTrack();
    expect(display.state.brightness).toBe(USER_BRIGHTNESS);
  });

  it('is at full brightness for a suhoor stage, until it is dismissed', async () => {
    const { display, alerts, runSeconds } = await showClock(
      toRamadanInstant('05:23'),
    );

    runSeconds(60);
    expect(display.state.brightness).toBe(1);

    alerts.dismissRamadanStage();
    expect(display.state.brightness).toBe(0.3);
  });

  it('dims again 30 s after the last touch', async () => {
    const { display, controller, runSeconds } = await showClock(NIGHT);
    controller.reportTouch();
    runSeconds(20);

    controller.reportTouch();
    runSeconds(29);
    expect(display.state.brightness).toBe(USER_BRIGHTNESS);

    runSeconds(1);
    expect(display.state.brightness).toBe(0.3);
  });

  it('follows the dim level', async () => {
    const { core, display } = await showClock(NIGHT);

    core.settings.update({ nightDimPercent: 10 });

    expect(display.state.brightness).toBe(0.1);
  });

  it.each([
    [
      'on another screen',
      ({ controller }) => controller.setClockVisible(false),
    ],
    ['in the background', ({ lifecycle }) => lifecycle.setForeground(false)],
    ['after a reset', ({ core }) => core.persistence.clearAll()],
    ['after a jump to noon', ({ clock }) => clock.stepTo('2027-01-13T12:00Z')],
  ])('restores the user’s brightness %s', async (_, act) => {
    const app = await showClock(NIGHT);

    await act(app);

    expect(app.display.state.brightness).toBe(USER_BRIGHTNESS);
  });

  it('tries again a minute after the device refused', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { core, display, runSeconds } = await showClock(NIGHT);
    jest
      .spyOn(display, 'dimBrightness')
      .mockRejectedValueOnce(new Error('Simulated display failure.'));

    core.settings.update({ nightDimPercent: 10 });
    await flushPromises();
    runSeconds(60);

    expect(display.state.brightness).toBe(0.1);
  });
});
