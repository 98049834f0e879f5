import { useRecoilValue } from 'recoil';
import {
  activeAdhanAtom,
  activeIqamahAtom,
  ramadanAlertAtom,
} from '../../state/atoms';
import { AdhanOverlay } from './AdhanOverlay';
import { IqamahOverlay } from './IqamahOverlay';
import { RamadanOverlay } from './RamadanOverlay';

/** The alerts that appear above any screen. */
export function AlertOverlays({ isClockFocused }: { isClockFocused: boolean }) {
  const adhan = useRecoilValue(activeAdhanAtom);
  const iqamah = useRecoilValue(activeIqamahAtom);
  const ramadanAlert = useRecoilValue(ramadanAlertAtom);
  return (
    <>
      {iqamah && !adhan && <IqamahOverlay entry={iqamah} />}
      {ramadanAlert && !adhan && (
        <RamadanOverlay alert={ramadanAlert} hasCountdown={!isClockFocused} />
      )}
      {adhan && <AdhanOverlay adhan={adhan} />}
    </>
  );
}
