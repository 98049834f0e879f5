import ExternalLink from 'lucide-react-native/icons/external-link';
import Heart from 'lucide-react-native/icons/heart';
import Lock from 'lucide-react-native/icons/lock';
import MoonStar from 'lucide-react-native/icons/moon-star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Touchable } from '../../components/ui/Touchable';
import type { DonationLink } from '../../mosque/donations';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';

interface DonationRowProps {
  link: DonationLink;
  onPress(): void;
  testID: string;
}

export function DonationRow({
  link: { title, description, host },
  onPress,
  testID,
}: DonationRowProps) {
  const { t } = useTranslation();
  const { isCompact, fontSizes } = useTheme();
  const styles = useStyles();
  return (
    <Touchable role="link" onPress={onPress} style={styles.row} testID={testID}>
      <IconTile
        icon={title === null ? MoonStar : Heart}
        size={isCompact ? 40 : 56}
      />
      <View style={styles.texts}>
        <AppText variant="heading" isUserText>
          {title ?? t('mosque.donate.general')}
        </AppText>
        {description !== null && (
          <AppText tone="secondary" isUserText>
            {description}
          </AppText>
        )}
        <View style={styles.hostLine}>
          <Icon glyph={Lock} size={fontSizes.caption} tone="accent" />
          <AppText
            variant="caption"
            weight="Medium"
            tone="accent"
            isUserText
            style={styles.host}
          >
            {host}
          </AppText>
        </View>
      </View>
      <Icon glyph={ExternalLink} tone="secondary" isDirectional />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: isCompact ? SPACE.lg : SPACE.xl,
    paddingVertical: isCompact ? SPACE.md : SPACE.xl,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: isCompact ? 0 : SPACE.xs },
  hostLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  host: { flexShrink: 1 },
}));
