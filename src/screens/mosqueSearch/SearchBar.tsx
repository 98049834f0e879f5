import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../contract/mosque';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { TextField } from '../../components/ui/TextField';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import type { MosqueSearch } from './useMosqueSearch';

interface SearchBarProps {
  search: MosqueSearch;
  style?: StyleProp<ViewStyle>;
}

export function SearchBar({ search, style }: SearchBarProps) {
  const { t } = useTranslation();
  const NearbyButton = useTheme().isCompact ? IconButton : Button;
  const { searchNearby } = search;
  return (
    <View style={[styles.bar, style]}>
      <TextField
        label={t('mosque.search.field')}
        isLabelHidden
        placeholder={t('mosque.search.field')}
        icon={Search}
        value={search.text}
        onChangeText={search.changeText}
        onSubmitEditing={search.submitText}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        style={styles.field}
        testID="mosque-search-field"
      />
      {searchNearby && (
        <NearbyButton
          label={t('mosque.search.nearMe')}
          icon={LocateFixed}
          surface={search.isNearby ? 'primary' : 'tinted'}
          onPress={() => {
            Keyboard.dismiss();
            searchNearby();
          }}
          testID="mosque-near-me"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACE.md },
  field: { flex: 1 },
});
