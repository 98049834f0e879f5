import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationText } from '../../../components/location/useLocationText';
import { Dialog } from '../../../components/ui/Dialog';
import { ListRow } from '../../../components/ui/ListRow';
import { useSettings } from '../useSettings';
import { TimezonePicker } from './TimezonePicker';
import type { TimezoneChoice } from './TimezoneList';

export function TimezoneRow() {
  const { t } = useTranslation();
  const { formatTimezone, formatLocalTime } = useLocationText();
  const [{ timezone, followsDeviceTimezone }, updateSettings] = useSettings();
  const [isOpen, setIsOpen] = useState(false);

  function saveChoice(choice: TimezoneChoice) {
    setIsOpen(false);
    updateSettings(choice);
  }

  return (
    <>
      <ListRow
        title={t('location.timezone.title')}
        subtitle={formatTimezone(timezone)}
        value={
          followsDeviceTimezone
            ? t('location.timezone.device')
            : formatLocalTime(timezone)
        }
        onPress={() => setIsOpen(true)}
        testID="timezone"
      />
      {isOpen && (
        <Dialog
          title={t('location.timezone.title')}
          isFullHeight
          onClose={() => setIsOpen(false)}
        >
          <TimezonePicker
            value={{ timezone, followsDeviceTimezone }}
            onChange={saveChoice}
          />
        </Dialog>
      )}
    </>
  );
}
