import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRecoilValue } from 'recoil';
import { Banner } from '../../components/ui/Banner';
import { Screen, ScrollColumn } from '../../components/ui/Screen';
import { useBackButton } from '../../components/ui/useBackButton';
import type { RouteParams, SettingsPageId } from '../../navigation/routes';
import { storageStatusAtom } from '../../state/atoms';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { SettingsIndex } from './SettingsIndex';
import { SETTINGS_PAGES, type SettingsPage } from './settingsPages';

interface LayoutProps {
  page: SettingsPage | undefined;
  onSelect(id: SettingsPageId | undefined): void;
}

function PageContent({ page }: { page: SettingsPage }) {
  const { t } = useTranslation();
  const storageStatus = useRecoilValue(storageStatusAtom);
  // The key resets the scroll position for each page.
  return (
    <ScrollColumn key={page.id} testID={`settings-content-${page.id}`}>
      {storageStatus !== 'OK' && (
        <Banner
          icon={TriangleAlert}
          surface="dangerTinted"
          title={t(`clock.notices.${storageStatus}.title`)}
          message={t(`clock.notices.${storageStatus}.message`)}
        />
      )}
      <page.Content />
    </ScrollColumn>
  );
}

/** The index beside the page, or above it in portrait. */
function TabletLayout({ page = SETTINGS_PAGES[0], onSelect }: LayoutProps) {
  const { t } = useTranslation();
  const { isPortrait } = useTheme();
  const styles = useStyles();
  const indexProps = { selectedId: page.id, onSelect };
  return (
    <Screen title={t('clock.settings')} testID="settings-screen">
      <View style={styles.panes}>
        {isPortrait ? (
          <View style={styles.topPane}>
            <SettingsIndex columnCount={2} {...indexProps} />
          </View>
        ) : (
          <View style={styles.sidePane}>
            <ScrollColumn>
              <SettingsIndex columnCount={1} {...indexProps} />
            </ScrollColumn>
          </View>
        )}
        <View style={styles.pagePane}>
          <PageContent page={page} />
        </View>
      </View>
    </Screen>
  );
}

function BackButtonOverride({ onPress }: { onPress(): void }) {
  useBackButton(onPress);
  return null;
}

/** Either the index or one page. */
function PhoneLayout({ page, onSelect }: LayoutProps) {
  const { t } = useTranslation();
  const { isPortrait } = useTheme();
  const isFocused = useIsFocused();
  if (!page) {
    return (
      <Screen title={t('clock.settings')} testID="settings-screen">
        <ScrollColumn>
          <SettingsIndex columnCount={isPortrait ? 1 : 2} onSelect={onSelect} />
        </ScrollColumn>
      </Screen>
    );
  }
  const closePage = () => onSelect(undefined);
  return (
    <Screen
      title={t(`settings.pages.${page.id}`)}
      onBack={closePage}
      testID="settings-screen"
    >
      {isFocused && <BackButtonOverride onPress={closePage} />}
      <PageContent page={page} />
    </Screen>
  );
}

export function SettingsScreen({
  route,
  navigation,
}: NativeStackScreenProps<RouteParams, 'Settings'>) {
  const Layout = useTheme().isCompact ? PhoneLayout : TabletLayout;
  return (
    <Layout
      page={SETTINGS_PAGES.find(({ id }) => id === route.params?.page)}
      onSelect={page => navigation.setParams({ page })}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isPortrait }) => ({
  panes: {
    flex: 1,
    flexDirection: isPortrait ? 'column' : 'row',
    gap: isPortrait ? SPACE.xl : SPACE.xxl,
  },
  sidePane: { width: '33%', minWidth: 320, maxWidth: 440 },
  topPane: {
    paddingBottom: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  pagePane: { flex: 1 },
}));
