import { debounce } from 'lodash-es';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MosquePlayback } from '../../audio/mosqueAudio';
import { AppText } from '../../components/ui/AppText';
import { Slider } from '../../components/ui/Slider';
import { useFormatter } from '../../state/LocaleProvider';
import { useMosquePositionSec, useRuntime } from '../../state/runtimeContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { SECOND_MS } from '../../time/durations';

const SEEK_STEP_SEC = 5;
const SEEK_DELAY_MS = 600;

interface ProgressProps {
  playback: MosquePlayback;
}

function TimerText({ seconds, testID }: { seconds: number; testID: string }) {
  return (
    <AppText tone="secondary" isTabular testID={testID}>
      {useFormatter().formatTimer(Math.floor(seconds) * SECOND_MS)}
    </AppText>
  );
}

function BufferingText({ playback }: ProgressProps) {
  const { t } = useTranslation();
  return (
    playback.status === 'BUFFERING' && (
      <AppText
        aria-live="polite"
        variant="caption"
        tone="secondary"
        testID="player-buffering"
      >
        {t('mosque.player.buffering')}
      </AppText>
    )
  );
}

export function SeekBar({ playback }: ProgressProps) {
  const { t } = useTranslation();
  const { formatTimer } = useFormatter();
  const { audio } = useRuntime();
  const positionSec = useMosquePositionSec();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const elapsedSec = Math.floor(draggedSec ?? positionSec);
  const durationSec = playback.item.durationSec ?? 0;

  // A screen reader moves the thumb without releasing it, so a thumb at rest seeks too.
  const seekDebounced = useMemo(
    () =>
      debounce((targetSec: number) => {
        audio.seekMosqueAudio(targetSec);
        setDraggedSec(null);
      }, SEEK_DELAY_MS),
    [audio],
  );
  useEffect(() => seekDebounced.cancel, [seekDebounced]);

  return (
    <>
      <Slider
        label={t('mosque.player.position')}
        valueText={formatTimer(elapsedSec * SECOND_MS)}
        value={elapsedSec}
        range={{ min: 0, max: Math.max(durationSec, SEEK_STEP_SEC) }}
        step={SEEK_STEP_SEC}
        onChange={targetSec => {
          setDraggedSec(targetSec);
          seekDebounced(targetSec);
        }}
        onRelease={targetSec => {
          seekDebounced(targetSec);
          seekDebounced.flush();
        }}
        testID="player-seek"
      />
      <View style={useStyles().timers}>
        <TimerText seconds={elapsedSec} testID="player-elapsed" />
        <BufferingText playback={playback} />
        <TimerText seconds={durationSec} testID="player-duration" />
      </View>
    </>
  );
}

export function LiveProgress({ playback }: ProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.live}>
      <View style={styles.badge}>
        <View style={styles.dot} />
        <AppText variant="caption" weight="Bold" tone="danger">
          {t('mosque.live.badge')}
        </AppText>
      </View>
      <View style={styles.line} />
      <BufferingText playback={playback} />
      <TimerText seconds={useMosquePositionSec()} testID="player-elapsed" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timers: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACE.xs,
  },
  live: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerTint,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.danger,
  },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
}));
