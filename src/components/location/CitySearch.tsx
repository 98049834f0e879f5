import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { listLargestCities, type City } from '../../location/cities';
import { createCityPlace } from '../../location/createPlace';
import type { Place } from '../../location/place';
import { MAX_QUERY_LENGTH, searchCities } from '../../location/searchCities';
import { useRuntime } from '../../state/runtimeContext';
import { useTheme } from '../../theme/ThemeProvider';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';
import { TextField } from '../ui/TextField';
import { useIsKeyboardObscuring } from '../useIsKeyboardObscuring';
import { CityList, isCitySelected } from './CityList';
import { FormScrollView } from './FormLayout';
import { LocationFailureBanner } from './LocationFailureBanner';
import { PlaceSummary } from './PlaceSummary';
import { useDevicePlace } from './useDevicePlace';

const SUGGESTION_COUNT = 4;

interface CitySearchProps {
  place: Place | null;
  onChange(place: Place | null): void;
}

/** The device's location and the city search. Without a query it suggests cities. */
export function CitySearch({ place, onChange }: CitySearchProps) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const { preferences } = useRuntime().services;
  const isKeyboardObscuring = useIsKeyboardObscuring();
  const [query, setQuery] = useState('');
  const { status, requestPlace, resetRequest } = useDevicePlace(devicePlace => {
    setQuery('');
    onChange(devicePlace);
  });
  const hasQuery = query.trim() !== '';
  const cities = useMemo(
    () =>
      hasQuery
        ? searchCities(query)
        : listLargestCities(preferences.getTimezone(), SUGGESTION_COUNT),
    [hasQuery, query, preferences],
  );
  const isSearchOnly = isKeyboardObscuring || (isCompact && hasQuery);
  const hasSummary =
    place !== null && !cities.some(city => isCitySelected(city, place));

  function changeQuery(text: string) {
    resetRequest();
    setQuery(text);
    onChange(null);
  }

  function selectCity(city: City) {
    resetRequest();
    Keyboard.dismiss();
    onChange(createCityPlace(city));
  }

  return (
    <>
      {!isSearchOnly && (
        <Button
          surface="tinted"
          icon={LocateFixed}
          label={t(
            status === 'LOCATING'
              ? 'location.device.locating'
              : 'location.device.request',
          )}
          isBusy={status === 'LOCATING'}
          onPress={requestPlace}
          testID="use-device-location"
        />
      )}
      <TextField
        label={t('location.search.label')}
        isLabelHidden={isSearchOnly || isCompact}
        placeholder={t(
          isCompact ? 'location.search.label' : 'location.search.placeholder',
        )}
        icon={Search}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        onChangeText={changeQuery}
        onSubmitEditing={() => hasQuery && cities[0] && selectCity(cities[0])}
        testID="city-search"
      />
      {hasQuery && cities.length === 0 && status === 'IDLE' ? (
        <StateMessage
          icon={SearchX}
          title={t('location.search.emptyTitle')}
          message={t('location.search.emptyMessage')}
        />
      ) : (
        <FormScrollView contentKey={`${status} ${query}`}>
          {status !== 'IDLE' && status !== 'LOCATING' && (
            <LocationFailureBanner failure={status} />
          )}
          {hasSummary && <PlaceSummary place={place} />}
          {!hasSummary && cities.length > 0 && (
            <CityList
              title={hasQuery ? undefined : t('location.search.suggestions')}
              cities={cities}
              place={place}
              onSelect={selectCity}
            />
          )}
        </FormScrollView>
      )}
    </>
  );
}
