import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Library from 'lucide-react-native/icons/library';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { MosqueDetails } from '../../../contract/mosque';
import { useOpenPlayer } from '../../components/mosque/useOpenPlayer';
import { AppText } from '../../components/ui/AppText';
import type { IconGlyph } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import type { Surface } from '../../components/ui/surfaces';
import { createLiveItem } from '../../mosque/audioItems';
import { listDonationLinks } from '../../mosque/donations';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { PRESSED_OPACITY, RADII, SPACE } from '../../theme/tokens';

interface ActionCardProps {
  icon: IconGlyph;
  iconSurface?: Surface;
  title: string;
  subtitle: string;
  /** Null disables the card. */
  onPress: (() => void) | null;
  testID: string;
}

// `Touchable` would fade a disabled card, whose subtitle must stay readable.
function ActionCard({
  icon,
  iconSurface,
  title,
  subtitle,
  onPress,
  testID,
}: ActionCardProps) {
  const { isCompact } = useTheme();
  const styles = useStyles();
  const isDisabled = onPress === null;
  const tone = isDisabled ? 'secondary' : undefined;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.card,
        isDisabled && styles.disabled,
        pressed && styles.pressed,
      ]}
      testID={testID}
    >
      <IconTile
        icon={icon}
        surface={isDisabled ? 'neutral' : iconSurface}
        tone={tone}
        size={isCompact ? 40 : 56}
      />
      <View style={styles.texts}>
        <AppText
          variant={isCompact ? 'label' : 'heading'}
          weight="SemiBold"
          tone={tone}
        >
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {subtitle}
        </AppText>
      </View>
    </Pressable>
  );
}

export function HubActions({ details }: { details: MosqueDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlayer = useOpenPlayer();
  const liveItem = createLiveItem(details, t('mosque.live.trackTitle'));
  const recordingCount = details.recordings.length;
  const hasDonations = listDonationLinks(details).length > 0;
  return (
    <View style={useStyles().actions}>
      <ActionCard
        icon={Radio}
        iconSurface="primary"
        title={t('mosque.live.title')}
        subtitle={t(
          liveItem ? 'mosque.live.available' : 'mosque.live.unavailable',
        )}
        onPress={liveItem && (() => openPlayer(liveItem))}
        testID="hub-listen-live"
      />
      <ActionCard
        icon={Library}
        title={t('mosque.archive.title')}
        subtitle={
          recordingCount > 0
            ? t('mosque.archive.count', { count: recordingCount })
            : t('mosque.archive.emptyTitle')
        }
        onPress={() => navigation.navigate('AudioArchive')}
        testID="hub-archive"
      />
      <ActionCard
        icon={HeartHandshake}
        title={t('mosque.donate.title')}
        subtitle={t(
          hasDonations ? 'mosque.donate.hint' : 'mosque.donate.unavailable',
        )}
        onPress={() => navigation.navigate('Donate')}
        testID="hub-donate"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact, isPortrait }) => {
  const gap = isCompact ? SPACE.md : SPACE.lg;
  const isIconAbove = isPortrait && !isCompact;
  return {
    actions: { flexDirection: isPortrait && isCompact ? 'column' : 'row', gap },
    card: {
      flex: isPortrait && isCompact ? undefined : 1,
      flexDirection: isIconAbove ? 'column' : 'row',
      alignItems: isIconAbove ? 'flex-start' : 'center',
      gap,
      padding: isCompact ? SPACE.md : SPACE.xl,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.card,
      backgroundColor: colors.card,
    },
    disabled: { backgroundColor: colors.background },
    pressed: { opacity: PRESSED_OPACITY },
    texts: { flexShrink: 1 },
  };
});
