export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface DurationParts {
  hours: number;
  minutes: number;
  seconds: number;
}

export function floorToMinute(instant: number): number {
  return Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

/** Rounds up to whole seconds, so a countdown reads zero only at its target. Never negative. */
export function splitDuration(durationMs: number): DurationParts {
  const totalSeconds = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
