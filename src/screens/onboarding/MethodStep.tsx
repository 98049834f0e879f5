import Bell from 'lucide-react-native/icons/bell';
import { mapValues } from 'lodash-es';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';
import { useMethodOptions } from '../../components/location/calculationOptions';
import {
  FormLayout,
  FormScrollView,
} from '../../components/location/FormLayout';
import { Banner } from '../../components/ui/Banner';
import { CardGroup } from '../../components/ui/CardGroup';
import { RadioRow } from '../../components/ui/ListRow';
import { CHIME_VOICE_ID, DEFAULT_ADHAN_PREFS } from '../../settings/adhanPrefs';
import { settingsAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';
import { isShiaMethodSelector } from '../../state/settingsSelectors';
import { AsrSchoolPicker } from './AsrSchoolPicker';
import type { StepProps } from './steps';
import { useBackAction } from './useBackAction';

const CHIME_ADHAN_PREFS = mapValues(DEFAULT_ADHAN_PREFS, pref => ({
  ...pref,
  voiceId: CHIME_VOICE_ID,
}));

export function MethodStep({ onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const { settings, adhanPrefs } = useRuntime();
  const { method } = useRecoilValue(settingsAtom);
  const isShiaMethod = useRecoilValue(isShiaMethodSelector);
  const methodOptions = useMethodOptions();
  const backAction = useBackAction(onBack);

  function confirmMethod() {
    adhanPrefs.update(isShiaMethod ? CHIME_ADHAN_PREFS : DEFAULT_ADHAN_PREFS);
    onNext();
  }

  return (
    <FormLayout
      secondaryAction={backAction}
      primaryAction={{
        label: t('common.continue'),
        onPress: confirmMethod,
        testID: 'method-submit',
      }}
    >
      <FormScrollView>
        <AsrSchoolPicker />
        <CardGroup title={t('location.method.title')}>
          {methodOptions.map(({ value, label, description }) => (
            <Fragment key={value}>
              <RadioRow
                title={label}
                subtitle={description}
                isSelected={value === method}
                onSelect={() => settings.update({ method: value })}
                testID={`method-${value}`}
              />
              {value === method && isShiaMethod && (
                <Banner
                  icon={Bell}
                  message={t('onboarding.method.chimeNotice')}
                  style={styles.notice}
                />
              )}
            </Fragment>
          ))}
        </CardGroup>
      </FormScrollView>
    </FormLayout>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: 0 } });
