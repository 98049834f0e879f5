import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoilValue } from 'recoil';
import { getMute, type MuteScope } from '../../alerts/mute';
import { Button } from '../../components/ui/Button';
import { CardGroup } from '../../components/ui/CardGroup';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import { RadioRow } from '../../components/ui/ListRow';
import { getSalahName } from '../../i18n/salahName';
import { minuteAtom, muteAtom, scheduleAtom } from '../../state/atoms';
import { useFormatter } from '../../state/LocaleProvider';
import { useRuntime } from '../../state/runtimeContext';

const MUTE_SCOPES: MuteScope[] = ['NEXT_ADHAN', 'THROUGH_ISHA'];

function MuteDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { alerts } = useRuntime();
  const { timeline } = useRecoilValue(scheduleAtom);
  const minute = useRecoilValue(minuteAtom);
  const activeMute = useRecoilValue(muteAtom);

  const options = MUTE_SCOPES.flatMap(scope => {
    const mute = timeline && getMute(timeline, minute, scope);
    return mute ? [{ scope, ...mute }] : [];
  });
  const selectedScope = options.find(
    option => option.endsAt === activeMute?.endsAt,
  )?.scope;

  function startMute(scope: MuteScope) {
    alerts.startMute(scope);
    onClose();
  }

  function endMute() {
    alerts.endMute();
    onClose();
  }

  return (
    <Dialog
      title={t('clock.mute.title')}
      onClose={onClose}
      actions={
        activeMute && (
          <Button
            icon={Volume2}
            label={t('clock.mute.end')}
            onPress={endMute}
            testID="end-mute"
          />
        )
      }
    >
      <CardGroup footnote={t('clock.mute.footnote')}>
        {options.map(({ scope, prayer, endsAt }) => (
          <RadioRow
            key={scope}
            title={t(`clock.mute.${scope}`)}
            subtitle={t('clock.mute.resumes', {
              prayer: getSalahName(t, prayer),
              time: formatTime(endsAt),
            })}
            isSelected={scope === selectedScope}
            onSelect={() => startMute(scope)}
            testID={`mute-${scope}`}
          />
        ))}
      </CardGroup>
    </Dialog>
  );
}

export function MuteControl({ size }: { size: number }) {
  const { t } = useTranslation();
  const isMuted = useRecoilValue(muteAtom) !== null;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={isMuted ? VolumeX : Volume2}
        surface="sky"
        tone={isMuted ? 'gold' : 'sky'}
        size={size}
        label={t('clock.mute.title')}
        onPress={() => setIsOpen(true)}
        testID="mute-button"
      />
      {isOpen && <MuteDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
