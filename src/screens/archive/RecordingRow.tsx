import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import { memo } from 'react';
import { View } from 'react-native';
import type { Recording } from '../../../contract/mosque';
import type { MosquePlaybackStatus } from '../../audio/mosqueAudio';
import { useOpenPlayer } from '../../components/mosque/useOpenPlayer';
import { useRecordingDate } from '../../components/mosque/useRecordingDate';
import { AppText } from '../../components/ui/AppText';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { createRecordingItem } from '../../mosque/audioItems';
import { useFormatter } from '../../state/LocaleProvider';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';
import { SECOND_MS } from '../../time/durations';

interface RecordingRowProps {
  recording: Recording;
  mosqueName: string;
  /** Null unless this recording is in the Player. */
  status: MosquePlaybackStatus | null;
  isFirst: boolean;
  isLast: boolean;
}

/** Each row draws its own part of the card, because a virtualised list has no view around all rows. */
function RecordingRowContent({
  recording,
  mosqueName,
  status,
  isFirst,
  isLast,
}: RecordingRowProps) {
  const { formatTimer } = useFormatter();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const openPlayer = useOpenPlayer();
  const dateText = useRecordingDate(recording.recordedAt);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <ListRow
        title={recording.title}
        isUserText
        subtitle={dateText}
        isHighlighted={status !== null}
        leading={
          <IconTile
            icon={status === 'PLAYING' ? AudioLines : Play}
            isFilled
            surface={status ? 'primary' : 'tinted'}
            size={isCompact ? 36 : 42}
          />
        }
        trailing={
          <AppText tone="secondary" isTabular>
            {formatTimer(recording.durationSec * SECOND_MS)}
          </AppText>
        }
        onPress={() => openPlayer(createRecordingItem(recording, mosqueName))}
        testID={`recording-${recording.id}`}
      />
    </View>
  );
}

export const RecordingRow = memo(RecordingRowContent);

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
