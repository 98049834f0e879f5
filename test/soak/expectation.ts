// A model of what the household should see and hear on each tick. It imports none of
// the app's alert code.
import { sortedLastIndex, sumBy } from 'lodash-es';
import { MINUTE_MS, SECOND_MS } from '../../src/time/durations';
import { TRACK_DURATIONS_MS } from './timedPlayer';

/** How long past its recording an overlay may stay with a faulty player, in steps of a minute. */
const FAULTY_OVERLAY_MARGIN_MS = 2 * MINUTE_MS;

/** `alerts` must be in time order. */
function createIndex(alerts) {
  const instants = alerts.map(alert => alert.dueAt);
  const countUntil = instant => sortedLastIndex(instants, instant);
  return {
    findLatest: now => alerts[countUntil(now) - 1],
    listLastMinute: now =>
      alerts.slice(countUntil(now - MINUTE_MS - 1), countUntil(now)),
  };
}

export function createExpectation(year) {
  const alertIndex = createIndex(year.alerts);
  const adhanIndex = createIndex(year.adhans);
  const stageIndex = createIndex(year.stages);
  // Filled in advance, so that the model adds nothing to the measured heap growth.
  const states = new Map(
    year.alerts.map(alert => [alert, { isArmed: true, firedAt: NaN }]),
  );
  const isArmed = alert => states.get(alert).isArmed;
  let previousNow = 0;
  let adhan = null;
  let iqamahAlert = null;

  function rearmAlerts(now) {
    states.forEach((state, { dueAt }) => {
      state.isArmed ||= now <= state.firedAt - 30 * SECOND_MS && now < dueAt;
    });
  }

  function findStage(now) {
    const stage = stageIndex.findLatest(now);
    return stage && now < stage.targetTime ? stage : null;
  }

  /** With a faulty player the overlay may close at any time before its limit. */
  function advanceAdhan(elapsedMs, observedPhase) {
    adhan.remainingMs -= adhan.isFaulty
      ? Math.min(elapsedMs, MINUTE_MS)
      : elapsedMs;
    if (adhan.remainingMs <= 0 || (adhan.isFaulty && !observedPhase)) {
      adhan = null;
    }
  }

  function startAdhan(alert, { volume, isPlayerFaulty }) {
    const trackIds = [
      alert.prayer === 'Fajr' ? 'besim-azemi-fajr' : 'asim-javed',
      'dua-after-adhan',
    ];
    const durationMs = sumBy(trackIds, id => TRACK_DURATIONS_MS[id]);
    adhan = {
      targetTime: alert.targetTime,
      isFaulty: isPlayerFaulty,
      remainingMs: durationMs + (isPlayerFaulty ? FAULTY_OVERLAY_MARGIN_MS : 0),
    };
    return { trackIds, volume };
  }

  /** Returns the sounds that `alert` starts: one or none. */
  function fireAlert(alert, tick) {
    states.set(alert, { isArmed: false, firedAt: tick.now });
    if (alert.kind === 'ADHAN') {
      return [startAdhan(alert, tick)];
    }
    if (alert.kind === 'IQAMAH') {
      iqamahAlert = alert;
    }
    const isSilent = adhan || (alert === iqamahAlert && findStage(alert.dueAt));
    const trackIds = [`chime-${alert.kind.toLowerCase()}`];
    return isSilent
      ? []
      : [{ trackIds, volume: tick.volume * alert.volumeFactor }];
  }

  function getBrightness(now) {
    if (adhan || findStage(now)) {
      return 1;
    }
    return adhanIndex.findLatest(now).prayer === 'Isha' ? 0.3 : null;
  }

  return {
    listFiredAlerts: () =>
      year.alerts.filter(alert => states.get(alert).firedAt > 0),
    /** While this is true, the model cannot tell whether the player is free for a chime. */
    isAdhanFaulty: () => adhan?.isFaulty ?? false,
    applyRestart() {
      adhan = null;
      iqamahAlert = null;
    },
    /** Returns the expected state after `tick`. */
    applyTick(tick) {
      const { now } = tick;
      if (now < previousNow) {
        rearmAlerts(now);
      }
      previousNow = now;
      if (adhan) {
        advanceAdhan(tick.elapsedMs, tick.observedPhase);
      }
      const sounds = alertIndex
        .listLastMinute(now)
        .filter(isArmed)
        .filter(alert => alert.kind === 'ADHAN' || now < alert.targetTime)
        .flatMap(alert => fireAlert(alert, tick));
      if (
        iqamahAlert &&
        (isArmed(iqamahAlert) || now >= iqamahAlert.targetTime)
      ) {
        iqamahAlert = null;
      }
      const stage = findStage(now);
      return {
        sounds,
        adhanTime: adhan?.targetTime,
        iqamahTime: iqamahAlert?.targetTime,
        stage: stage?.stage,
        stageTime: stage?.targetTime,
        brightness: getBrightness(now),
        volume: tick.volume,
        isKeptAwake: true,
      };
    },
  };
}
