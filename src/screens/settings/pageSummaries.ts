import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { LANGUAGE_NAMES } from '../../i18n/locale';
import { ADHAN_PRAYERS } from '../../prayer/prayerDay';
import {
  adhanPrefsAtom,
  isNotificationPermissionDeniedAtom,
  localeAtom,
  mosqueDetailsAtom,
  playbackFailureAtom,
  settingsAtom,
} from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { placeNameSelector } from '../../state/selectors';
import { hijriTodaySelector } from '../../state/settingsSelectors';

/** The line under a page's title in the index. */
export interface PageSummary {
  text: string;
  /** True when the page has a problem for the household to fix. */
  isWarning?: boolean;
  isUserText?: boolean;
}

export function useLocationSummary(): PageSummary {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const { latitude, method } = useRecoilValue(settingsAtom);
  const placeName = useRecoilValue(placeNameSelector);
  return latitude === null
    ? { text: t('clock.noLocation.title'), isWarning: true }
    : { text: joinParts([placeName, t(`location.methods.${method}`)]) };
}

export function useAdhanSummary(): PageSummary {
  const { t } = useTranslation();
  const prefs = useRecoilValue(adhanPrefsAtom);
  const failure = useRecoilValue(playbackFailureAtom);
  if (failure) {
    return { text: t('settings.summaries.adhanFailed'), isWarning: true };
  }
  const count = ADHAN_PRAYERS.filter(prayer => prefs[prayer].enabled).length;
  return {
    text:
      count > 0 ? t('settings.summaries.adhanOn', { count }) : t('common.off'),
  };
}

export function useAlertsSummary(): PageSummary {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const settings = useRecoilValue(settingsAtom);
  const hasMosque = useRecoilValue(mosqueDetailsAtom) !== null;
  const isDenied = useRecoilValue(isNotificationPermissionDeniedAtom);
  if (settings.eventNotifsOn && isDenied) {
    return { text: t('settings.alerts.blocked.title'), isWarning: true };
  }
  const activeAlerts = joinParts([
    hasMosque && settings.iqamahAlertMinutes > 0 && t('common.iqamah'),
    settings.ramadanAlertsOn && t('settings.alerts.ramadanTitle'),
    settings.eventNotifsOn && t('settings.summaries.events'),
  ]);
  return { text: activeAlerts || t('common.off') };
}

export function useDisplaySummary(): PageSummary {
  const { t } = useTranslation();
  const { joinParts } = useFormatter();
  const { themeId, nightModeOn, nightDimPercent } =
    useRecoilValue(settingsAtom);
  const percent = t('common.percent', { value: nightDimPercent });
  return {
    text: joinParts([
      t(`settings.display.themes.${themeId}`),
      nightModeOn && t('settings.summaries.nightMode', { percent }),
    ]),
  };
}

export function useHijriSummary(): PageSummary {
  const { t } = useTranslation();
  const { formatHijriDate } = useFormatter();
  const today = useRecoilValue(hijriTodaySelector);
  return today
    ? { text: formatHijriDate(today) }
    : { text: t('clock.notices.WRONG_DATE.title'), isWarning: true };
}

export function useMosqueSummary(): PageSummary {
  const { t } = useTranslation();
  const details = useRecoilValue(mosqueDetailsAtom);
  return details
    ? { text: details.name, isUserText: true }
    : { text: t('settings.summaries.noMosque') };
}

export function useLanguageSummary(): PageSummary {
  return { text: LANGUAGE_NAMES[useRecoilValue(localeAtom).language] };
}

export function useAboutSummary(): PageSummary {
  const { t } = useTranslation();
  return { text: t('settings.summaries.about') };
}
