import { useTranslation } from 'react-i18next';
import {
  useAsrSchoolOptions,
  useMethodOptions,
} from '../../../components/location/calculationOptions';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { PickerRow } from '../../../components/ui/PickerRow';
import { HIGH_LATITUDE_RULES } from '../../../settings/settings';
import { useSettings } from '../useSettings';

function HighLatitudeRow() {
  const { t } = useTranslation();
  const [{ method, highLatitudeRule }, updateSettings] = useSettings();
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
      onChange={value => updateSettings({ highLatitudeRule: value })}
    />
  );
}

export function CalculationGroup() {
  const { t } = useTranslation();
  const [{ method, asrSchool }, updateSettings] = useSettings();
  const methodOptions = useMethodOptions();
  const asrSchoolOptions = useAsrSchoolOptions();
  return (
    <CardGroup title={t('location.calculation')}>
      <PickerRow
        title={t('location.method.title')}
        options={methodOptions}
        value={method}
        onChange={value => updateSettings({ method: value })}
        testID="method"
      />
      <PickerRow
        title={t('location.asr.title')}
        options={asrSchoolOptions}
        value={asrSchool}
        onChange={value => updateSettings({ asrSchool: value })}
        testID="asr-school"
      />
      <HighLatitudeRow />
    </CardGroup>
  );
}
