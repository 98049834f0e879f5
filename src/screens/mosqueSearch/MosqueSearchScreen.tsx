import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SidePanelLayout } from '../../components/mosque/SidePanelLayout';
import { Screen } from '../../components/ui/Screen';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';
import { useMosqueSearch } from './useMosqueSearch';

export function MosqueSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact, isPortrait } = useTheme();
  const search = useMosqueSearch();
  // The keyboard covers half of a phone in landscape, so the field shares the header's row.
  const isBarInHeader = isCompact && !isPortrait;
  return (
    <Screen
      title={t('mosque.search.title')}
      headerEnd={
        isBarInHeader && <SearchBar search={search} style={styles.headerBar} />
      }
      testID="mosque-search-screen"
    >
      <SidePanelLayout
        phase="dawn"
        title={t('mosque.intro.title')}
        message={t('mosque.intro.message')}
      >
        {!isBarInHeader && <SearchBar search={search} />}
        <SearchResults
          search={search}
          onLinked={() => navigation.dispatch(StackActions.popToTop())}
        />
      </SidePanelLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerBar: { flexGrow: 1, width: 320, paddingVertical: SPACE.sm },
});
