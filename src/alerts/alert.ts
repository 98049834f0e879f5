import type { AdhanPrayer } from '../prayer/prayerDay';
import type { RamadanStage } from '../ramadan/stages';

/** One prayer of one date. It keeps its identity when a setting moves its time. */
export interface DatedPrayer {
  prayer: AdhanPrayer;
  date: string;
}

interface AlertTiming extends DatedPrayer {
  /** The time of the prayer or iqamah that the alert is about. */
  targetTime: number;
  /** When the alert fires. */
  dueAt: number;
}

export interface AdhanAlert extends AlertTiming {
  kind: 'ADHAN';
  stage: 'FIRING';
}

export interface IqamahAlert extends AlertTiming {
  kind: 'IQAMAH';
  stage: 'FIRING';
  /** True in the ten minutes before suhoor ends or before iftar. */
  isSilent: boolean;
}

export interface RamadanAlert {
  kind: 'SUHOOR' | 'IFTAR';
  stage: RamadanStage;
  targetTime: number;
}

export interface RamadanStageAlert extends AlertTiming, RamadanAlert {}

export type Alert = AdhanAlert | IqamahAlert | RamadanStageAlert;

export function getAlertId({ kind, targetTime, stage }: Alert): string {
  return `${kind}/${targetTime}/${stage}`;
}

export function isRamadanStageAlert(alert: Alert): alert is RamadanStageAlert {
  return alert.kind === 'SUHOOR' || alert.kind === 'IFTAR';
}

export function isSamePrayer(first: DatedPrayer, second: DatedPrayer): boolean {
  return first.prayer === second.prayer && first.date === second.date;
}
