import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import type { MosqueDetails } from '../../../contract/mosque';
import { listJumuahEntries } from '../../mosque/iqamah';
import { scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import type { TextVariant } from '../../theme/tokens';
import { CardGroup } from '../ui/CardGroup';
import { TimeColumns } from './TimeColumns';

interface JumuahGroupProps {
  details: MosqueDetails;
  timeVariant: TextVariant;
}

/** The coming Friday's sessions. Renders nothing for a mosque without any. */
export function JumuahGroup({ details, timeVariant }: JumuahGroupProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const sessions = listJumuahEntries(
    details,
    useRecoilValue(scheduleAtom).date,
  );
  if (sessions.length === 0) {
    return null;
  }
  return (
    <CardGroup title={t('common.jumuah')} testID="mosque-jumuah">
      <TimeColumns
        timeVariant={timeVariant}
        columns={sessions.map(({ time, jumuah }) => ({
          label: jumuah.label ?? t('common.khutbah'),
          time: jumuah.khutbahTime,
          caption: `${t('common.iqamah')} ${formatTime(time)}`,
        }))}
      />
    </CardGroup>
  );
}
