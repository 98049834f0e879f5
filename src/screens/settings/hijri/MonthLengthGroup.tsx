import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { CardGroup } from '../../../components/ui/CardGroup';
import { ListRow, RadioRow } from '../../../components/ui/ListRow';
import {
  getMonthLength,
  toGregorianDate,
  type HijriDate,
  type HijriMonth,
} from '../../../hijri/hijriCalendar';
import { getEndingMonth } from '../../../hijri/moonSighting';
import { useFormatter } from '../../../state/LocaleProvider';
import { useSettings } from '../useSettings';
import {
  addHijriMonths,
  applyMonthLength,
  getConfirmedLength,
  getDependentDay,
  MONTH_LENGTHS,
  type MonthLength,
} from './monthLengths';

interface LengthRowProps {
  month: HijriMonth;
  length: MonthLength;
  onSelect(): void;
}

function LengthRow({ month, length, onSelect }: LengthRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate } = useFormatter();
  const [settings] = useSettings();
  const day = getDependentDay(month);
  const name = day.eventId
    ? t(`events.${day.eventId}.name`)
    : formatHijriDate(day, { withYear: false });
  const date = toGregorianDate(day, applyMonthLength(month, length, settings));
  return (
    <RadioRow
      title={t('settings.hijri.monthDays', { days: length })}
      subtitle={
        date
          ? t('settings.hijri.result', {
              name,
              date: formatDate(date, { weekday: 'long' }),
            })
          : undefined
      }
      isSelected={getConfirmedLength(month, settings) === length}
      onSelect={onSelect}
      testID={`month-length-${length}`}
    />
  );
}

function UndoRow({ month }: { month: HijriMonth }) {
  const { t } = useTranslation();
  const { formatHijriMonth } = useFormatter();
  const [settings, updateSettings] = useSettings();
  return (
    <ListRow
      title={t('settings.hijri.previousMonth', {
        month: formatHijriMonth(month.hijriMonth),
        days: getConfirmedLength(month, settings),
      })}
      tone="secondary"
      accessory={
        <Button
          surface="plain"
          label={t('settings.hijri.undo')}
          onPress={() =>
            updateSettings(applyMonthLength(month, null, settings))
          }
          testID="undo-month-length"
        />
      }
    />
  );
}

export function MonthLengthGroup({ today }: { today: HijriDate }) {
  const { t } = useTranslation();
  const { formatHijriMonth } = useFormatter();
  const [settings, updateSettings] = useSettings();
  // A choice can turn the 1st into the 2nd, and the rows must not then jump to another month.
  const [editedMonth, setEditedMonth] = useState<HijriMonth | null>(null);
  const month = editedMonth ?? getEndingMonth(today);
  const previousMonth = addHijriMonths(month, -1);
  const calendarLength = getMonthLength(
    month.hijriYear,
    month.hijriMonth,
    applyMonthLength(month, null, settings),
  );

  function selectLength(length: MonthLength | null) {
    setEditedMonth(month);
    updateSettings(applyMonthLength(month, length, settings));
  }

  if (calendarLength === null) {
    return null;
  }
  return (
    <CardGroup
      title={t('settings.hijri.monthLength', {
        month: formatHijriMonth(month.hijriMonth),
      })}
    >
      {MONTH_LENGTHS.map(length => (
        <LengthRow
          key={length}
          month={month}
          length={length}
          onSelect={() => selectLength(length)}
        />
      ))}
      <RadioRow
        title={t('settings.hijri.followCalendar')}
        value={t('settings.hijri.monthDays', { days: calendarLength })}
        isSelected={getConfirmedLength(month, settings) === null}
        onSelect={() => selectLength(null)}
        testID="month-length-calendar"
      />
      {getConfirmedLength(previousMonth, settings) !== null && (
        <UndoRow month={previousMonth} />
      )}
    </CardGroup>
  );
}
