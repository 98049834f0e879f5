import type { TFunction } from 'i18next';
import { BUNDLED_VOICES } from '../../../audio/voices';
import { getVoiceName } from '../adhan/useVoiceChoices';

export interface Credit {
  title: string;
  author: string;
  license: string;
  originUrl: string;
  changes?: string;
}

export const LICENSE_URLS: Record<string, string> = {
  'CC0-1.0': 'https://creativecommons.org/publicdomain/zero/1.0/',
  'CC-BY-3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC-BY-4.0': 'https://creativecommons.org/licenses/by/4.0/',
  'CC-BY-SA-4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'Public Domain Mark 1.0':
    'https://creativecommons.org/publicdomain/mark/1.0/',
  'OFL-1.1': 'https://openfontlicense.org',
  'Unicode-3.0': 'https://www.unicode.org/license.txt',
};

/** Turns an SPDX identifier into its usual spelling: "CC BY-SA 4.0". */
export function formatLicense(license: string): string {
  return license.replace(/-(?!SA)/g, ' ');
}

export const FONT_CREDITS: Credit[] = [
  {
    title: 'Inter',
    author: 'The Inter Project Authors',
    license: 'OFL-1.1',
    originUrl: 'https://github.com/rsms/inter',
  },
  {
    title: 'IBM Plex Sans Arabic',
    author: 'IBM',
    license: 'OFL-1.1',
    originUrl: 'https://github.com/IBM/plex',
  },
  {
    title: 'Amiri',
    author: 'The Amiri Project Authors',
    license: 'OFL-1.1',
    originUrl: 'https://github.com/aliftype/amiri',
  },
];

export function listRecordingCredits(t: TFunction): Credit[] {
  return BUNDLED_VOICES.map(voice => {
    const isDua = voice.kind === 'DUA';
    return {
      ...voice,
      title: isDua ? t('settings.adhan.dua') : getVoiceName(t, voice),
      changes: t(`settings.about.changes.${isDua ? 'dua' : 'adhan'}`),
    };
  });
}

export function listPlaceCredits(t: TFunction): Credit[] {
  return [
    {
      title: 'GeoNames',
      author: 'GeoNames',
      license: 'CC-BY-4.0',
      originUrl: 'https://www.geonames.org',
      changes: t('settings.about.changes.cities'),
    },
    {
      title: 'Unicode CLDR',
      author: 'Unicode, Inc.',
      license: 'Unicode-3.0',
      originUrl: 'https://cldr.unicode.org',
    },
  ];
}
