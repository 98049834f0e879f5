import { useRecoilValue } from 'recoil';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { TimeText } from '../../components/ui/TimeText';
import { minuteAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { hijriDaySelector } from '../../state/selectors';

interface ClockTextProps {
  size: number;
  align?: 'start' | 'center';
}

export function CurrentTime({ size, align }: ClockTextProps) {
  return (
    // The margin takes back the empty part of the line, above and below the digits.
    <FitToWidth align={align} style={{ marginVertical: -0.05 * size }}>
      <TimeText
        instant={useRecoilValue(minuteAtom)}
        size={size}
        dayPeriodScale={0.2}
        weight="Bold"
        tone="sky"
        isTight
        testID="current-time"
      />
    </FitToWidth>
  );
}

export function HijriDate({ size, align }: ClockTextProps) {
  const { formatHijriDate } = useFormatter();
  const hijriDay = useRecoilValue(hijriDaySelector);
  return (
    <FitToWidth align={align}>
      <AppText size={size} weight="Medium" tone="sky" testID="hijri-date">
        {hijriDay && formatHijriDate(hijriDay)}
      </AppText>
    </FitToWidth>
  );
}
