import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ListRow, SwitchRow } from '../../../components/ui/ListRow';
import { APPEARANCES, NIGHT_DIM_RANGE } from '../../../settings/settings';
import { minuteAtom } from '../../../state/atoms';
import { useFormatter } from '../../../state/LocaleProvider';
import { SegmentedRow, SliderRow } from '../ControlRows';
import { ThemePicker } from '../display/ThemePicker';
import { useSettings } from '../useSettings';

const BRIGHTNESS_STEP_PERCENT = 5;

function AppearanceRow() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  const title = t('settings.display.appearance');
  if (settings.themeId === 'onyx') {
    return <ListRow title={title} value={t('settings.display.alwaysDark')} />;
  }
  return (
    <SegmentedRow
      title={title}
      subtitle={t('settings.display.appearanceHint')}
      options={APPEARANCES.map(value => ({
        value,
        label: t(`settings.display.appearances.${value}`),
      }))}
      value={settings.appearance}
      onChange={appearance => updateSettings({ appearance })}
      testID="appearance"
    />
  );
}

function HourFormatRow() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const [settings, updateSettings] = useSettings();
  const minute = useRecoilValue(minuteAtom);
  return (
    <SegmentedRow
      title={t('settings.display.hourFormat')}
      subtitle={formatTime(minute)}
      options={[
        { value: 'DEVICE', label: t('settings.display.deviceHours') },
        { value: 'H12', label: t('settings.display.hours', { hours: 12 }) },
        { value: 'H24', label: t('settings.display.hours', { hours: 24 }) },
      ]}
      value={settings.hourFormat}
      onChange={hourFormat => updateSettings({ hourFormat })}
      testID="hour-format"
    />
  );
}

export function DisplayPage() {
  const { t } = useTranslation();
  const [settings, updateSettings] = useSettings();
  return (
    <>
      <ThemePicker />
      <CardGroup title={t('settings.display.clock')}>
        <AppearanceRow />
        <HourFormatRow />
        <SwitchRow
          title={t('settings.display.largeText')}
          subtitle={t('settings.display.largeTextHint')}
          isOn={settings.largeTextOn}
          onChange={largeTextOn => updateSettings({ largeTextOn })}
          testID="large-text-switch"
        />
      </CardGroup>
      <CardGroup title={t('settings.display.night')}>
        <SwitchRow
          title={t('settings.display.nightMode')}
          subtitle={t('settings.display.nightModeHint')}
          isOn={settings.nightModeOn}
          onChange={nightModeOn => updateSettings({ nightModeOn })}
          testID="night-mode-switch"
        />
        {settings.nightModeOn && (
          <SliderRow
            title={t('settings.display.nightBrightness')}
            value={settings.nightDimPercent}
            valueText={t('common.percent', { value: settings.nightDimPercent })}
            range={NIGHT_DIM_RANGE}
            step={BRIGHTNESS_STEP_PERCENT}
            onChange={nightDimPercent => updateSettings({ nightDimPercent })}
            testID="night-brightness"
          />
        )}
      </CardGroup>
    </>
  );
}
