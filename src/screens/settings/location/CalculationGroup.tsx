import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import {
  useAsrSchoolOptions,
  useMethodOptions,
} from '../../../components/location/calculationOptions';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { PickerRow } from '../../../components/ui/PickerRow';
import { HIGH_LATITUDE_RULES } from '../../../settings/settings';
import { settingsAtom } from '../../../state/atoms';
import { useRuntime } from '../../../state/runtimeContext';

function HighLatitudeRow() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { method, highLatitudeRule } = useRecoilValue(settingsAtom);
  const rowProps = {
    title: t('location.highLatitude.title'),
    subtitle: t('location.highLatitude.subtitle'),
    testID: 'high-latitude-rule',
  };
  if (method === 'MOONSIGHTING') {
    return (
      <ListRow {...rowProps} value={t('location.highLatitude.setByMethod')} />
    );
  }
  return (
    <PickerRow
      {...rowProps}
      footnote={t('location.highLatitude.footnote')}
      options={HIGH_LATITUDE_RULES.map(rule => ({
        value: rule,
        label: t(`location.highLatitude.${rule}.label`),
        description: t(`location.highLatitude.${rule}.description`),
      }))}
      value={highLatitudeRule}
      onChange={value => settings.update({ highLatitudeRule: value })}
    />
  );
}

export function CalculationGroup() {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const { method, asrSchool } = useRecoilValue(settingsAtom);
  const methodOptions = useMethodOptions();
  const asrSchoolOptions = useAsrSchoolOptions();
  return (
    <CardGroup title={t('location.calculation')}>
      <PickerRow
        title={t('location.method.title')}
        options={methodOptions}
        value={method}
        onChange={value => settings.update({ method: value })}
        testID="method"
      />
      <PickerRow
        title={t('location.asr.title')}
        options={asrSchoolOptions}
        value={asrSchool}
        onChange={value => settings.update({ asrSchool: value })}
        testID="asr-school"
      />
      <HighLatitudeRow />
    </CardGroup>
  );
}
