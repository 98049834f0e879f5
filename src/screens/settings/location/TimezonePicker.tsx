import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { sortBy } from 'lodash-es';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecoilValue } from 'recoil';
import { Banner } from '../../../components/ui/Banner';
import { SegmentedPicker } from '../../../components/ui/SegmentedPicker';
import { StateMessage } from '../../../components/ui/StateMessage';
import { TextField } from '../../../components/ui/TextField';
import { useIsKeyboardObscuring } from '../../../components/useIsKeyboardObscuring';
import { MAX_QUERY_LENGTH } from '../../../location/searchCities';
import {
  listFixedOffsetTimezones,
  searchTimezones,
} from '../../../location/searchTimezones';
import { minuteAtom } from '../../../state/atoms';
import { useRuntime } from '../../../state/runtimeContext';
import { getUtcOffsetMinutes, isKnownTimezone } from '../../../time/zones';
import {
  TimezoneList,
  type TimezoneChoice,
  type TimezoneChoiceProps,
} from './TimezoneList';

const MODES = ['REGION', 'OFFSET'] as const;

function createManualChoice(timezone: string): TimezoneChoice {
  return { timezone, followsDeviceTimezone: false };
}

function RegionPicker({ value, onChange }: TimezoneChoiceProps) {
  const { t } = useTranslation();
  const deviceTimezone = useRuntime().services.preferences.getTimezone();
  const [query, setQuery] = useState('');
  const choices = useMemo(() => {
    const matches = searchTimezones(query).map(createManualChoice);
    if (query !== '') {
      return matches;
    }
    const deviceChoices = isKnownTimezone(deviceTimezone)
      ? [{ timezone: deviceTimezone, followsDeviceTimezone: true }]
      : [];
    return [
      ...deviceChoices,
      ...sortBy(matches, choice => choice.timezone !== value.timezone),
    ];
  }, [query, deviceTimezone, value.timezone]);
  return (
    <>
      <TextField
        label={t('location.timezone.search')}
        isLabelHidden
        placeholder={t('location.timezone.search')}
        icon={Search}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        onChangeText={setQuery}
        testID="timezone-search"
      />
      {choices.length > 0 ? (
        <TimezoneList choices={choices} value={value} onChange={onChange} />
      ) : (
        <StateMessage
          icon={SearchX}
          title={t('location.timezone.emptyTitle')}
          message={t('location.timezone.emptyMessage')}
        />
      )}
    </>
  );
}

function OffsetPicker({ value, onChange }: TimezoneChoiceProps) {
  const { t } = useTranslation();
  const offsetMinutes = getUtcOffsetMinutes(
    useRecoilValue(minuteAtom),
    value.timezone,
  );
  return (
    <TimezoneList
      choices={listFixedOffsetTimezones(offsetMinutes).map(createManualChoice)}
      header={
        <Banner
          icon={Info}
          message={t('location.timezone.offsetHint')}
          style={styles.hint}
        />
      }
      value={value}
      onChange={onChange}
    />
  );
}

export function TimezonePicker(props: TimezoneChoiceProps) {
  const { t } = useTranslation();
  const isKeyboardObscuring = useIsKeyboardObscuring();
  const [mode, setMode] = useState<(typeof MODES)[number]>(
    props.value.timezone.startsWith('UTC') && !props.value.followsDeviceTimezone
      ? 'OFFSET'
      : 'REGION',
  );
  return (
    <>
      {!isKeyboardObscuring && (
        <SegmentedPicker
          title={t('location.timezone.title')}
          options={MODES.map(value => ({
            value,
            label: t(`location.timezone.${value}`),
          }))}
          value={mode}
          onChange={value => setMode(value)}
          testID="timezone-mode"
        />
      )}
      {mode === 'REGION' ? (
        <RegionPicker {...props} />
      ) : (
        <OffsetPicker {...props} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { borderRadius: 0 } });
