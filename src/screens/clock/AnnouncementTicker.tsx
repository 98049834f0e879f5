import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useRecoilValue } from 'recoil';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { activeAnnouncementsSelector } from '../../state/selectors';
import { useReducedMotion } from '../../theme/motion';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { PagedLine } from './PagedLine';
import { ScrollingLine } from './ScrollingLine';
import { useClockLayout } from './useClockLayout';

export function AnnouncementTicker() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { footerHeight, labelScale, topBar } = useClockLayout();
  const texts = useRecoilValue(activeAnnouncementsSelector).map(({ text }) =>
    text.replace(/\s+/g, ' '),
  );
  const TickerLine = useReducedMotion() ? PagedLine : ScrollingLine;
  const fontSize = 25 * labelScale;
  return (
    <Touchable
      aria-label={texts.join('\n')}
      onPress={() => navigation.navigate('MosqueHub')}
      style={[
        styles.ticker,
        {
          height: footerHeight,
          gap: 0.7 * fontSize,
          paddingHorizontal: topBar.x,
        },
      ]}
      testID="announcement-ticker"
    >
      <Icon glyph={Megaphone} size={fontSize} tone="accent" isDirectional />
      <TickerLine texts={texts} fontSize={fontSize} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ticker: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
