import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findNearestCity } from '../../location/cities';
import type { Place } from '../../location/place';
import { CardGroup } from '../ui/CardGroup';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { useLocationText } from './useLocationText';

/** Shows where `place` is before it is saved, so that a missing minus sign is noticed. */
export function PlaceSummary({ place }: { place: Place }) {
  const { t } = useTranslation();
  const text = useLocationText();
  const { city, distanceKm } = useMemo(() => findNearestCity(place), [place]);
  const cityName = text.formatCityName(city);
  const distance = Math.round(distanceKm);
  return (
    <CardGroup testID="place-summary">
      <ListRow
        isHighlighted
        leading={<Icon glyph={MapPin} tone="accent" />}
        title={
          distance === 0
            ? cityName
            : t('location.summary.nearestCity', { distance, city: cityName })
        }
        subtitle={text.formatArea(city)}
        trailing={<Icon glyph={Check} tone="accent" />}
      />
      <ListRow
        leading={<Icon glyph={Clock} tone="secondary" />}
        title={t('location.summary.localTime', {
          time: text.formatLocalTime(place.timezone),
        })}
        subtitle={text.formatTimezone(place.timezone)}
      />
    </CardGroup>
  );
}
