import { AdjustmentsGroup } from '../location/AdjustmentsGroup';
import { CalculationGroup } from '../location/CalculationGroup';
import { PlaceGroup } from '../location/PlaceGroup';
import { TimesStrip } from '../location/TimesStrip';

export function LocationPage() {
  return (
    <>
      <TimesStrip />
      <PlaceGroup />
      <CalculationGroup />
      <AdjustmentsGroup />
    </>
  );
}
