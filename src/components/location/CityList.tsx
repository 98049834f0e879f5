import { isEqual } from 'lodash-es';
import type { City } from '../../location/cities';
import { createCityPlace } from '../../location/createPlace';
import type { Place } from '../../location/place';
import { CardGroup } from '../ui/CardGroup';
import { RadioRow } from '../ui/ListRow';
import { useLocationText } from './useLocationText';

interface CityListProps {
  title?: string;
  cities: City[];
  place: Place | null;
  onSelect(city: City): void;
}

export function isCitySelected(city: City, place: Place | null): boolean {
  return isEqual(createCityPlace(city), place);
}

export function CityList({ title, cities, place, onSelect }: CityListProps) {
  const { formatCityName, formatArea } = useLocationText();
  return (
    <CardGroup title={title}>
      {cities.map((city, index) => (
        <RadioRow
          key={city.index}
          title={formatCityName(city)}
          subtitle={formatArea(city)}
          isSelected={isCitySelected(city, place)}
          onSelect={() => onSelect(city)}
          testID={`city-result-${index}`}
        />
      ))}
    </CardGroup>
  );
}
