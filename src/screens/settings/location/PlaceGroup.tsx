import Compass from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { PlaceForm } from '../../../components/location/PlaceForm';
import { Banner } from '../../../components/ui/Banner';
import { CardGroup } from '../../../components/ui/CardGroup';
import { Dialog } from '../../../components/ui/Dialog';
import { ListRow } from '../../../components/ui/ListRow';
import { formatCoordinates } from '../../../location/coordinates';
import { getSavedPlace, type Place } from '../../../location/place';
import { suggestMethod } from '../../../prayer/suggestMethod';
import { useFormatter } from '../../../state/LocaleProvider';
import { placeNameSelector } from '../../../state/selectors';
import { useSettings } from '../useSettings';
import { TimezoneRow } from './TimezoneRow';

export function PlaceGroup() {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const [settings, updateSettings] = useSettings();
  const placeName = useRecoilValue(placeNameSelector);
  const [isOpen, setIsOpen] = useState(false);
  // A move to another country offers that country's method, and never imposes it.
  const [initialCountryCode] = useState(settings.countryCode);
  const { method } = suggestMethod(settings.countryCode);
  const hasSuggestion =
    settings.countryCode !== initialCountryCode && method !== settings.method;
  const place = getSavedPlace(settings);

  function savePlace(newPlace: Place) {
    setIsOpen(false);
    updateSettings(newPlace);
  }

  return (
    <>
      <CardGroup>
        <ListRow
          title={t('location.place')}
          subtitle={
            place ? formatDigits(formatCoordinates(place, 4)) : undefined
          }
          value={place ? placeName : t('location.noPlace')}
          onPress={() => setIsOpen(true)}
          testID="place"
        />
        {place && <TimezoneRow />}
      </CardGroup>
      {hasSuggestion && (
        <Banner
          icon={Compass}
          surface="tinted"
          message={t('location.method.suggestion', {
            method: t(`location.methods.${method}`),
          })}
          action={{
            label: t('location.method.acceptSuggestion'),
            onPress: () => updateSettings({ method }),
            testID: 'accept-suggested-method',
          }}
        />
      )}
      {isOpen && (
        <Dialog
          title={t('location.place')}
          isFullHeight
          onClose={() => setIsOpen(false)}
        >
          <PlaceForm
            initialPlace={place}
            submitLabel={t('common.save')}
            onSubmit={savePlace}
          />
        </Dialog>
      )}
    </>
  );
}
