import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { SearchBar } from './SearchBar';
import { SearchResults } from './SearchResults';
import { useMosqueSearch } from './useMosqueSearch';

/** Searches for a mosque, previews it and links it. Fills its parent. */
export function MosqueFinder({ onLinked }: { onLinked(): void }) {
  const search = useMosqueSearch();
  return (
    <View style={useStyles().finder}>
      <SearchBar search={search} />
      <SearchResults search={search} onLinked={onLinked} />
    </View>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  finder: { flex: 1, gap: isCompact ? SPACE.sm : SPACE.lg },
}));
