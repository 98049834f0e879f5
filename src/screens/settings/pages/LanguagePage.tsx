import { useTranslation } from 'react-i18next';
import { CardGroup } from '../../../components/ui/CardGroup';
import { RadioRow } from '../../../components/ui/ListRow';
import { PickerRow } from '../../../components/ui/PickerRow';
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
      <CardGroup>
        <PickerRow
          title={t('settings.language.digits')}
          subtitle={t('settings.language.digitsHint')}
          options={DIGIT_SYSTEMS.map(value => ({
            value,
            label: localizeDigits(SAMPLE_DIGITS, value),
            description: t(`settings.language.digitSystems.${value}`),
          }))}
          value={settings.digitSystem}
          onChange={digitSystem => updateSettings({ digitSystem })}
          testID="digits"
        />
      </CardGroup>
    </>
  );
}
