import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { FitToWidth } from '../../components/ui/FitToWidth';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import type { DeviceNotice } from '../../runtime/deviceNotices';
import { useRuntime } from '../../state/runtimeContext';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { useClockLayout } from './useClockLayout';

export function NoticeBar({ notice }: { notice: DeviceNotice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { notices } = useRuntime();
  const { footerHeight, bottomInset, labelScale, topBar } = useClockLayout();
  return (
    <View
      role="alert"
      style={[
        styles.bar,
        {
          height: footerHeight + bottomInset,
          paddingBottom: bottomInset,
          gap: 18 * labelScale,
          paddingHorizontal: topBar.x,
        },
      ]}
      testID="device-notice"
    >
      <Icon glyph={TriangleAlert} size={30 * labelScale} tone="danger" />
      <FitToWidth align="start" style={styles.texts}>
        <AppText size={23 * labelScale} weight="SemiBold">
          {t(`clock.notices.${notice}.title`)}
        </AppText>
        <AppText size={19 * labelScale}>
          {t(`clock.notices.${notice}.message`)}
        </AppText>
      </FitToWidth>
      <IconButton
        icon={X}
        surface="plain"
        tone="text"
        label={t('common.close')}
        onPress={notices.dismissCurrent}
        testID="dismiss-notice"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.dangerTint,
  },
  texts: { flex: 1, justifyContent: 'center' },
}));
