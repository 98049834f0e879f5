import { isEqual } from 'lodash-es';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useLocationText } from '../../../components/location/useLocationText';
import { Card, Divider } from '../../../components/ui/CardGroup';
import { RadioRow } from '../../../components/ui/ListRow';
import type { Settings } from '../../../settings/settings';

export type TimezoneChoice = Pick<
  Settings,
  'timezone' | 'followsDeviceTimezone'
>;

export interface TimezoneChoiceProps {
  value: TimezoneChoice;
  onChange(choice: TimezoneChoice): void;
}

interface TimezoneListProps extends TimezoneChoiceProps {
  choices: TimezoneChoice[];
  header?: ReactElement;
}

function getChoiceKey(choice: TimezoneChoice): string {
  return choice.followsDeviceTimezone ? 'DEVICE' : choice.timezone;
}

/** Each row shows its zone's current time, which is what a household can check. */
export function TimezoneList({
  choices,
  header,
  value,
  onChange,
}: TimezoneListProps) {
  const { t } = useTranslation();
  const { formatTimezone, formatLocalTime } = useLocationText();
  return (
    <Card style={styles.card}>
      <FlatList
        data={choices}
        keyExtractor={getChoiceKey}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: choice }) => (
          <RadioRow
            title={
              choice.followsDeviceTimezone
                ? t('location.timezone.device')
                : formatTimezone(choice.timezone)
            }
            subtitle={t('location.summary.localTime', {
              time: formatLocalTime(choice.timezone),
            })}
            isSelected={isEqual(choice, value)}
            onSelect={() => onChange(choice)}
            testID={`timezone-${getChoiceKey(choice)}`}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
