// The vocabulary of column headings.
import { splitWords } from '../../../contract/searchKeys';

export const PRAYERS = ['Fajr', 'Dhuhr', 'Asr', 'Maghrib', 'Isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

const WORDS_BY_MEANING = {
  Fajr: 'fajr fajar fadjr fejr subh sobh subuh shubuh sabah فجر الفجر الصبح',
  Dhuhr:
    'dhuhr zuhr duhr dhur zuhur dhuhur duhur dzuhur dhohr dohr zohr zohar zuhar thuhr öğle ظهر الظهر',
  Asr: 'asr asar ashar assr ikindi عصر العصر',
  Maghrib: 'maghrib magrib maghreb magreb akşam مغرب المغرب',
  Isha: 'isha ishaa esha eshaa icha isya isyak yatsı عشاء العشاء',
  iqamah:
    'iqamah iqama iqamat iqaamah iqomah ikamah ikamet kamet jamaat jamaah jamaa jamat jamah jammat congregation إقامة الإقامة اقامت جماعة الجماعة جماعت',
  /** A time other than the iqamah. */
  start:
    'begins begin beginning beginnings start starts starting ends end adhan adhaan athan azan azaan adzan ezan début sunrise sunset أذان الأذان',
  date: 'date dates gregorian tarih tanggal tgl تاريخ التاريخ ميلادي الميلادي',
  day: 'day jour gün hari يوم اليوم',
  weekday: 'weekday',
  month: 'month mois ay bulan شهر الشهر',
  year: 'year année yıl tahun سنة السنة',
  hijri:
    'hijri hijrah hijra hijriah hicri hégire islamic lunar ramadan ramadhan ramazan هجري الهجري رمضان',
  /** Prayers whose times a note under the table can list. */
  occasion:
    'jumuah jumua jummah jumma jumah juma jumaah khutbah khutba eid tarawih taraweeh الجمعة',
  filler: 'time times prayer salah salat صلاة وقت',
};

export type Meaning = keyof typeof WORDS_BY_MEANING | 'unknown';

const MEANINGS_BY_WORD = new Map(
  Object.entries(WORDS_BY_MEANING).flatMap(([meaning, words]) =>
    splitWords(words).map(word => [word, meaning as Meaning] as const),
  ),
);

/** Returns the meaning of each word of `heading`. */
export function listMeanings(heading: string): Meaning[] {
  const text = heading
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    // A legacy code page's apostrophe, as in Jama’ah, decodes to U+FFFD.
    .replaceAll('\uFFFD', '');
  return splitWords(text)
    .map(word => MEANINGS_BY_WORD.get(word) ?? 'unknown')
    .filter(meaning => meaning !== 'filler');
}

export function findPrayer(heading: string): Prayer | undefined {
  const meanings = listMeanings(heading);
  return PRAYERS.find(prayer => meanings.includes(prayer));
}

export type Role = 'iqamah' | 'start';

/** A heading with both roles, such as "Adhan & Iqamah", is an iqamah heading. */
export function findRole(heading: string): Role | undefined {
  const meanings = listMeanings(heading);
  return (['iqamah', 'start'] as const).find(role => meanings.includes(role));
}

const MIN_HEADER_PRAYER_COUNT = 3;

/** A header row names several prayers, each in a cell of its own. */
export function isHeaderRow(cells: string[]): boolean {
  const prayers = cells
    .filter(cell => /\p{L}{3}/u.test(cell))
    .flatMap(cell => findPrayer(cell) ?? []);
  return new Set(prayers).size >= MIN_HEADER_PRAYER_COUNT;
}
