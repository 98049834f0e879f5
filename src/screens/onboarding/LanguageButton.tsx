import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { Button } from '../../components/ui/Button';
import { CardGroup } from '../../components/ui/CardGroup';
import { Dialog } from '../../components/ui/Dialog';
import { RadioRow } from '../../components/ui/ListRow';
import { LANGUAGE_NAMES } from '../../i18n/locale';
import { LANGUAGE_CODES, type LanguageCode } from '../../settings/settings';
import { localeAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';

export function LanguageButton() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { language } = useRecoilValue(localeAtom);
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(code: LanguageCode) {
    setIsOpen(false);
    settings.update({ language: code });
  }

  return (
    <>
      <Button
        surface="plain"
        icon={Languages}
        label={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
        testID="onboarding-language"
      />
      {isOpen && (
        <Dialog
          title={t('onboarding.language')}
          onClose={() => setIsOpen(false)}
        >
          <CardGroup>
            {LANGUAGE_CODES.map(code => (
              <RadioRow
                key={code}
                title={LANGUAGE_NAMES[code]}
                isSelected={code === language}
                onSelect={() => selectLanguage(code)}
                testID={`onboarding-language-${code}`}
              />
            ))}
          </CardGroup>
        </Dialog>
      )}
    </>
  );
}
