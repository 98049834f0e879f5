import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { PlaceForm } from '../../components/location/PlaceForm';
import { getSavedPlace, type Place } from '../../location/place';
import { suggestMethod } from '../../prayer/suggestMethod';
import { settingsAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';
import type { StepProps } from './steps';

export function PlaceStep({ onNext }: Pick<StepProps, 'onNext'>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const settings = useRecoilValue(settingsAtom);

  function savePlace(place: Place) {
    // Returning to this step keeps the chosen method, unless the country changes.
    const isNewCountry = place.countryCode !== settings.countryCode;
    runtime.settings.update({
      ...place,
      ...(isNewCountry && suggestMethod(place.countryCode)),
    });
    onNext();
  }

  return (
    <PlaceForm
      initialPlace={getSavedPlace(settings)}
      submitLabel={t('common.continue')}
      onSubmit={savePlace}
    />
  );
}
