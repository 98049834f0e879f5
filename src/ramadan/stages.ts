/** In the order in which they fire. */
export const RAMADAN_STAGE_IDS = ['T10', 'T5', 'T1'] as const;
export type RamadanStage = (typeof RAMADAN_STAGE_IDS)[number];

interface StageDefinition {
  /** Minutes before suhoor ends, or before iftar. */
  leadMinutes: number;
  pulseHz: number;
  /** The chime's share of the volume setting. */
  volumeFactor: number;
}

export const RAMADAN_STAGES: Record<RamadanStage, StageDefinition> = {
  T10: { leadMinutes: 10, pulseHz: 0.5, volumeFactor: 0.5 },
  T5: { leadMinutes: 5, pulseHz: 1, volumeFactor: 0.75 },
  T1: { leadMinutes: 1, pulseHz: 2, volumeFactor: 1 },
};
