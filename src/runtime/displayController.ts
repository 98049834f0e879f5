import { getPrayerPeriod } from '../prayer/timeline';
import { SECOND_MS } from '../time/durations';
import type { AlertDispatcher } from './alertDispatcher';
import { createClockTimeout } from './clockTimeout';
import type { RuntimeCore } from './runtimeCore';

const TOUCH_TIMEOUT_MS = 30 * SECOND_MS;

/** The user's own brightness, the maximum, or a dim level from 0 to 1. */
type Brightness = 'USER' | 'FULL' | number;

export interface DisplayController {
  /** Night mode dims the Clock only. */
  setClockVisible(isVisible: boolean): void;
  /** Suspends dimming for 30 s. */
  reportTouch(): void;
}

/** Keeps the screen awake and runs night mode. With night mode off it leaves the brightness alone. */
export function startDisplayController(
  core: RuntimeCore,
  alerts: Pick<AlertDispatcher, 'activeAdhan' | 'ramadanAlert'>,
): DisplayController {
  const { display, lifecycle } = core.services;
  let isClockVisible = false;
  let hasRecentTouch = false;
  let evaluatedMinute = core.minute.get();
  /** Null at launch, so that a brightness left behind by a crash is restored. */
  let appliedBrightness: Brightness | null = null;

  const touchTimeout = createClockTimeout(core, () => {
    hasRecentTouch = false;
    updateBrightness();
  });

  function isNight(): boolean {
    const { timeline } = core.schedule.get();
    return (
      timeline !== null &&
      getPrayerPeriod(timeline, core.now.get()).previous.prayer === 'Isha'
    );
  }

  function selectBrightness(): Brightness {
    const { nightModeOn, nightDimPercent } = core.settings.get();
    if (!nightModeOn || !lifecycle.isForeground()) {
      return 'USER';
    }
    if (alerts.activeAdhan.get() || alerts.ramadanAlert.get()) {
      return 'FULL';
    }
    return isClockVisible && !hasRecentTouch && isNight()
      ? nightDimPercent / 100
      : 'USER';
  }

  function applyBrightness(brightness: Brightness): Promise<void> {
    switch (brightness) {
      case 'USER':
        return display.restoreBrightness();
      case 'FULL':
        return display.maximizeBrightness();
      default:
        return display.dimBrightness(brightness);
    }
  }

  function updateBrightness() {
    const brightness = selectBrightness();
    if (brightness !== appliedBrightness) {
      appliedBrightness = brightness;
      applyBrightness(brightness).catch(error => {
        // The next minute tries again.
        appliedBrightness = null;
        console.warn(`Setting the brightness to ${brightness} failed.`, error);
      });
    }
  }

  function handleLifecycleChange() {
    // Android drops the keep-awake flag with its Activity, so each return renews it.
    display.setKeepAwake(lifecycle.isForeground());
    updateBrightness();
  }

  // `core.minute` changes before the alerts fire, which would dim for an instant at Isha.
  core.now.subscribe(() => {
    if (core.minute.get() !== evaluatedMinute) {
      evaluatedMinute = core.minute.get();
      updateBrightness();
    }
  });
  core.settings.subscribe(updateBrightness);
  alerts.activeAdhan.subscribe(updateBrightness);
  alerts.ramadanAlert.subscribe(updateBrightness);
  core.addCleanup(lifecycle.subscribe(handleLifecycleChange));
  handleLifecycleChange();

  return {
    setClockVisible(isVisible) {
      isClockVisible = isVisible;
      updateBrightness();
    },
    reportTouch() {
      hasRecentTouch = true;
      touchTimeout.start(TOUCH_TIMEOUT_MS);
      updateBrightness();
    },
  };
}
