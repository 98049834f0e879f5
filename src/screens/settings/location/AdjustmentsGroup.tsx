import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { PrayerTimeText } from '../../../components/location/PrayerTimeText';
import { CardGroup } from '../../../components/ui/CardGroup';
import { Icon } from '../../../components/ui/Icon';
import { ListRow } from '../../../components/ui/ListRow';
import { Stepper } from '../../../components/ui/Stepper';
import { embedLeftToRight } from '../../../location/textDirection';
import { PRAYER_NAMES, type PrayerName } from '../../../prayer/prayerDay';
import { DEFAULT_SETTINGS } from '../../../settings/defaultSettings';
import { ADJUSTMENT_RANGE } from '../../../settings/settings';
import { scheduleAtom } from '../../../state/atoms';
import { useSettings } from '../useSettings';

function formatSignedNumber(value: number): string {
  return value === 0
    ? '0'
    : embedLeftToRight(`${value < 0 ? '−' : '+'}${Math.abs(value)}`);
}

function AdjustmentRow({ prayer }: { prayer: PrayerName }) {
  const { t } = useTranslation();
  const [{ adjustments }, updateSettings] = useSettings();
  const today = useRecoilValue(scheduleAtom).timeline?.today;
  const name = t(`common.prayers.${prayer}`);
  return (
    <ListRow
      title={name}
      trailing={
        today && (
          <PrayerTimeText
            day={today}
            prayer={prayer}
            variant="heading"
            tone={adjustments[prayer] === 0 ? 'text' : 'accent'}
            testID={`adjusted-time-${prayer}`}
          />
        )
      }
      accessory={
        <Stepper
          label={name}
          value={adjustments[prayer]}
          valueText={t('location.adjustments.minutes', {
            minutes: formatSignedNumber(adjustments[prayer]),
          })}
          range={ADJUSTMENT_RANGE}
          onChange={minutes =>
            updateSettings({
              adjustments: { ...adjustments, [prayer]: minutes },
            })
          }
          testID={`adjustment-${prayer}`}
        />
      }
    />
  );
}

export function AdjustmentsGroup() {
  const { t } = useTranslation();
  const [{ adjustments }, updateSettings] = useSettings();
  return (
    <CardGroup title={t('location.adjustments.title')}>
      {PRAYER_NAMES.map(prayer => (
        <AdjustmentRow key={prayer} prayer={prayer} />
      ))}
      {Object.values(adjustments).some(minutes => minutes !== 0) && (
        <ListRow
          title={t('location.adjustments.reset')}
          tone="accent"
          trailing={<Icon glyph={RotateCcw} tone="accent" />}
          onPress={() =>
            updateSettings({ adjustments: DEFAULT_SETTINGS.adjustments })
          }
          testID="reset-adjustments"
        />
      )}
    </CardGroup>
  );
}
