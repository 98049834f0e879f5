import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { chunk } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Touchable } from '../../components/ui/Touchable';
import type { SettingsPageId } from '../../navigation/routes';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADII, SPACE } from '../../theme/tokens';
import { SETTINGS_PAGES, type SettingsPage } from './settingsPages';

interface IndexEntryProps {
  page: SettingsPage;
  isSelected: boolean;
  onPress(): void;
}

function IndexEntry({ page, isSelected, onPress }: IndexEntryProps) {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const styles = useStyles();
  const summary = page.useSummary();
  return (
    <Touchable
      role={isCompact ? 'button' : 'tab'}
      aria-selected={isCompact ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.entry,
        isCompact && styles.card,
        isSelected && styles.selected,
      ]}
      testID={`settings-page-${page.id}`}
    >
      <IconTile
        icon={page.icon}
        surface={isSelected ? 'primary' : 'tinted'}
        size={isCompact ? 40 : 46}
      />
      <View style={styles.texts}>
        <AppText
          variant="label"
          weight="SemiBold"
          tone={isSelected ? 'accent' : 'text'}
        >
          {t(`settings.pages.${page.id}`)}
        </AppText>
        <AppText
          variant="caption"
          tone={summary.isWarning ? 'danger' : 'secondary'}
          isUserText={summary.isUserText}
          numberOfLines={2}
          testID={`settings-summary-${page.id}`}
        >
          {summary.text}
        </AppText>
      </View>
      {isCompact && (
        <Icon glyph={ChevronRight} size={18} tone="secondary" isDirectional />
      )}
    </Touchable>
  );
}

interface SettingsIndexProps {
  columnCount: number;
  selectedId?: SettingsPageId;
  onSelect(id: SettingsPageId): void;
}

export function SettingsIndex({
  columnCount,
  selectedId,
  onSelect,
}: SettingsIndexProps) {
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <View
      role={isCompact ? undefined : 'tablist'}
      style={styles.grid}
      testID="settings-index"
    >
      {chunk(SETTINGS_PAGES, columnCount).map((pages, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {pages.map(page => (
            <IndexEntry
              key={page.id}
              page={page}
              isSelected={page.id === selectedId}
              onPress={() => onSelect(page.id)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => ({
  grid: { gap: isCompact ? SPACE.sm : 0 },
  row: { flexDirection: 'row', gap: SPACE.sm },
  entry: {
    flex: 1,
    minHeight: isCompact ? 64 : 82,
    flexDirection: 'row',
    alignItems: 'center',
    gap: isCompact ? SPACE.md : SPACE.lg,
    paddingHorizontal: isCompact ? SPACE.md : SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADII.card,
  },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.tint },
  texts: { flex: 1, alignItems: 'flex-start' },
}));
