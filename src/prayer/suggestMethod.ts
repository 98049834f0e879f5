import { METHOD_IDS, type MethodId, type Settings } from '../settings/settings';

export type MethodSuggestion = Pick<Settings, 'method' | 'asrSchool'>;

/** ISO 3166-1 alpha-2 codes. */
const COUNTRIES_BY_METHOD: Partial<Record<MethodId, string[]>> = {
  ISNA: ['US', 'CA'],
  MOONSIGHTING: ['GB'],
  KARACHI: ['PK', 'IN', 'BD', 'AF'],
  EGYPT: ['EG', 'SD', 'LY', 'SY', 'LB', 'IQ', 'PS'],
  UMM_AL_QURA: ['SA', 'YE'],
  DUBAI: ['AE'],
  QATAR: ['QA'],
  KUWAIT: ['KW'],
  TEHRAN: ['IR'],
  TURKEY: ['TR'],
  FRANCE: ['FR'],
  MOROCCO: ['MA'],
  SINGAPORE: ['SG'],
  MALAYSIA: ['MY'],
  INDONESIA: ['ID'],
};

export function suggestMethod(countryCode: string | null): MethodSuggestion {
  const method =
    METHOD_IDS.find(id =>
      COUNTRIES_BY_METHOD[id]?.some(code => code === countryCode),
    ) ?? 'MWL';
  return { method, asrSchool: method === 'KARACHI' ? 'HANAFI' : 'STANDARD' };
}
