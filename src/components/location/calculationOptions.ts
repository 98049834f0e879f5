import { union } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { METHODS } from '../../prayer/methods';
import type { PrayerName } from '../../prayer/prayerDay';
import { suggestMethod } from '../../prayer/suggestMethod';
import {
  ASR_SCHOOLS,
  METHOD_IDS,
  type AsrSchool,
  type MethodId,
} from '../../settings/settings';
import { settingsAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import type { PickerOption } from '../ui/SegmentedPicker';

/** Every method with its angles, starting with the one suggested for the saved country. */
export function useMethodOptions(): PickerOption<MethodId>[] {
  const { t } = useTranslation();
  const { formatDecimal, joinParts } = useFormatter();
  const { countryCode } = useRecoilValue(settingsAtom);
  const suggestedId = suggestMethod(countryCode).method;

  const formatAngle = (prayer: PrayerName, degrees: number) =>
    t('location.method.angle', {
      prayer: t(`common.prayers.${prayer}`),
      degrees: formatDecimal(degrees),
    });

  return union([suggestedId], METHOD_IDS).map(id => {
    const { fajrAngle, maghribAngle, isha } = METHODS[id];
    return {
      value: id,
      label: t(`location.methods.${id}`),
      description: joinParts([
        id === suggestedId && t('location.method.suggested'),
        formatAngle('Fajr', fajrAngle),
        maghribAngle !== undefined && formatAngle('Maghrib', maghribAngle),
        'angle' in isha
          ? formatAngle('Isha', isha.angle)
          : t('location.method.ishaInterval', { minutes: isha.minutes }),
        id === 'MOONSIGHTING' && t('location.method.seasonal'),
      ]),
    };
  });
}

export function useAsrSchoolOptions(): PickerOption<AsrSchool>[] {
  const { t } = useTranslation();
  return ASR_SCHOOLS.map(school => ({
    value: school,
    label: t(`location.asr.${school}.label`),
    description: t(`location.asr.${school}.description`),
  }));
}
