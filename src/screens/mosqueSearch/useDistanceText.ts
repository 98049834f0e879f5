import { round } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import type { MosqueSummary } from '../../../contract/mosque';
import { getDistanceKm } from '../../location/coordinates';
import { settingsAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useHomeCoordinates } from './useHomeCoordinates';

const KM_PER_MILE = 1.609344;
const MILE_COUNTRY_CODES = ['GB', 'US'];

/**
 * The distance from the home, in the unit of its country's road signs. It is computed here,
 * because a text search sends no coordinates and a nearby search sends rounded ones.
 */
export function useDistanceText({
  lat,
  lng,
}: MosqueSummary): string | undefined {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { countryCode } = useRecoilValue(settingsAtom);
  const home = useHomeCoordinates();
  if (!home) {
    return undefined;
  }
  const usesMiles = MILE_COUNTRY_CODES.includes(countryCode ?? '');
  const distanceKm = getDistanceKm(home, { latitude: lat, longitude: lng });
  const distance = usesMiles ? distanceKm / KM_PER_MILE : distanceKm;
  return t(usesMiles ? 'mosque.distance.miles' : 'mosque.distance.kilometres', {
    distance: formatDecimal(round(distance, distance < 10 ? 1 : 0)),
  });
}
