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

/** It shows the zone's current time, which is what a household can check. */
function ChoiceRow({
  choice,
  value,
  onChange,
}: TimezoneChoiceProps & { choice: TimezoneChoice }) {
  const { t } = useTranslation();
  const { describeTimezone, formatLocalTime } = useLocationText();
  const { timezone, followsDeviceTimezone } = choice;
  const { name, offset } = describeTimezone(timezone);
  return (
    <RadioRow
      title={followsDeviceTimezone ? t('location.timezone.device') : name}
      subtitle={followsDeviceTimezone ? name : offset}
      value={formatLocalTime(timezone)}
      isSelected={isEqual(choice, value)}
      onSelect={() => onChange(choice)}
      testID={`timezone-${getChoiceKey(choice)}`}
    />
  );
}

export function TimezoneList({
  choices,
  header,
  ...choiceProps
}: TimezoneListProps) {
  return (
    <Card style={styles.card}>
      <FlatList
        data={choices}
        keyExtractor={getChoiceKey}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <ChoiceRow choice={item} {...choiceProps} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexShrink: 1 } });
