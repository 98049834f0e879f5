import Bell from 'lucide-react-native/icons/bell';
import { mapValues } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecoilValue } from 'recoil';
import {
  useAsrSchoolOptions,
  useMethodOptions,
} from '../../components/location/calculationOptions';
import {
  FormLayout,
  FormScrollView,
} from '../../components/location/FormLayout';
import { Banner } from '../../components/ui/Banner';
import { CardGroup, SectionTitle } from '../../components/ui/CardGroup';
import { RadioRow } from '../../components/ui/ListRow';
import { SegmentedPicker } from '../../components/ui/SegmentedPicker';
import { useBackButton } from '../../components/ui/useBackButton';
import { CHIME_VOICE_ID, DEFAULT_ADHAN_PREFS } from '../../settings/adhanPrefs';
import { settingsAtom } from '../../state/atoms';
import { useRuntime } from '../../state/runtimeContext';
import { SPACE } from '../../theme/tokens';
import type { StepProps } from './steps';

const CHIME_ADHAN_PREFS = mapValues(DEFAULT_ADHAN_PREFS, pref => ({
  ...pref,
  voiceId: CHIME_VOICE_ID,
}));

export function MethodStep({ onBack, onNext }: StepProps) {
  const { t } = useTranslation();
  const { settings, adhanPrefs } = useRuntime();
  const { method, asrSchool } = useRecoilValue(settingsAtom);
  const methodOptions = useMethodOptions();
  const asrSchoolOptions = useAsrSchoolOptions();
  const isShiaMethod = method === 'TEHRAN' || method === 'JAFARI';
  useBackButton(onBack);

  function confirmMethod() {
    adhanPrefs.update(isShiaMethod ? CHIME_ADHAN_PREFS : DEFAULT_ADHAN_PREFS);
    onNext();
  }

  return (
    <FormLayout
      secondaryAction={{
        label: t('common.back'),
        onPress: onBack,
        testID: 'onboarding-back',
      }}
      primaryAction={{
        label: t('common.continue'),
        onPress: confirmMethod,
        testID: 'method-submit',
      }}
    >
      <FormScrollView>
        <View style={styles.section}>
          <SectionTitle>{t('location.asr.title')}</SectionTitle>
          <SegmentedPicker
            title={t('location.asr.title')}
            options={asrSchoolOptions}
            value={asrSchool}
            onChange={value => settings.update({ asrSchool: value })}
            testID="asr-school"
          />
        </View>
        <CardGroup title={t('location.method.title')}>
          {methodOptions.map(({ value, label, description }) => (
            <RadioRow
              key={value}
              title={label}
              subtitle={description}
              isSelected={value === method}
              onSelect={() => settings.update({ method: value })}
              testID={`method-${value}`}
            />
          ))}
        </CardGroup>
      </FormScrollView>
      {isShiaMethod && (
        <Banner
          icon={Bell}
          message={t('onboarding.method.chimeNotice')}
          testID="chime-notice"
        />
      )}
    </FormLayout>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm } });
