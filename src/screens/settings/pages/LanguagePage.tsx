import { useTranslation } from 'react-i18next';
import { CardGroup } from '../../../components/ui/CardGroup';
import { RadioRow } from '../../../components/ui/ListRow';
import { localizeDigits } from '../../../i18n/digits';
import { getDeviceLanguage, LANGUAGE_NAMES } from '../../../i18n/locale';
import { DIGIT_SYSTEMS, LANGUAGE_CODES } from '../../../settings/settings';
import { useRuntime } from '../../../state/runtimeContext';
import { useSettings } from '../useSettings';

const SAMPLE_DIGITS = '0123456789';

export function LanguagePage() {
  const { t } = useTranslation();
  const { preferences } = useRuntime().services;
  const [settings, updateSettings] = useSettings();
  return (
    <>
      <CardGroup title={t('settings.language.title')}>
        <RadioRow
          title={t('settings.language.device')}
          subtitle={LANGUAGE_NAMES[getDeviceLanguage(preferences)]}
          isSelected={settings.language === 'DEVICE'}
          onSelect={() => updateSettings({ language: 'DEVICE' })}
          testID="language-DEVICE"
        />
        {LANGUAGE_CODES.map(language => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={settings.language === language}
            onSelect={() => updateSettings({ language })}
            testID={`language-${language}`}
          />
        ))}
      </CardGroup>
      <CardGroup title={t('settings.language.digits')}>
        {DIGIT_SYSTEMS.map(digitSystem => (
          <RadioRow
            key={digitSystem}
            title={localizeDigits(SAMPLE_DIGITS, digitSystem)}
            subtitle={t(`settings.language.digitSystems.${digitSystem}`)}
            isSelected={settings.digitSystem === digitSystem}
            onSelect={() => updateSettings({ digitSystem })}
            testID={`digits-${digitSystem}`}
          />
        ))}
      </CardGroup>
    </>
  );
}
