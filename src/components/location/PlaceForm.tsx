import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../location/place';
import { CitySearch } from './CitySearch';
import { CoordinateEntry } from './CoordinateEntry';
import { FormLayout } from './FormLayout';

interface PlaceFormProps {
  initialPlace: Place | null;
  submitLabel: string;
  onSubmit(place: Place): void;
}

/** Chooses a place by the device's location, by name or by coordinates. */
export function PlaceForm({
  initialPlace,
  submitLabel,
  onSubmit,
}: PlaceFormProps) {
  const { t } = useTranslation();
  const [place, setPlace] = useState(initialPlace);
  const [mode, setMode] = useState<'search' | 'coordinates'>('search');
  const otherMode = mode === 'search' ? 'coordinates' : 'search';

  function switchMode() {
    setPlace(null);
    setMode(otherMode);
  }

  return (
    <FormLayout
      secondaryAction={{
        label: t(`location.${otherMode}.open`),
        onPress: switchMode,
        testID: `place-mode-${otherMode}`,
      }}
      primaryAction={{
        label: submitLabel,
        isDisabled: place === null,
        onPress: () => place && onSubmit(place),
        testID: 'place-submit',
      }}
    >
      {mode === 'search' ? (
        <CitySearch place={place} onChange={setPlace} />
      ) : (
        <CoordinateEntry place={place} onChange={setPlace} />
      )}
    </FormLayout>
  );
}
