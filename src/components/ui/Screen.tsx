import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenProps extends PropsWithChildren {
  title: string;
  isUserTitle?: boolean;
  /** Content at the end of the header. */
  headerEnd?: ReactNode;
  /** Replaces the default, which leaves the screen. */
  onBack?(): void;
  testID?: string;
}

/** A header with a back button, above content that clears the insets and the keyboard. */
export function Screen({
  title,
  isUserTitle,
  headerEnd,
  onBack,
  testID,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(useTheme().gutter, insets.left, insets.right),
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.screen}
      testID={testID}
    >
      <View style={[styles.screen, padding]}>
        <View style={styles.header}>
          <IconButton
            icon={ArrowLeft}
            isDirectional
            surface="plain"
            tone="text"
            size={48}
            label={t('common.back')}
            onPress={onBack ?? (() => navigation.goBack())}
            testID="back-button"
          />
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            isUserText={isUserTitle}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.headerEnd}>{headerEnd}</View>
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A scrolling column of cards. */
export function ScrollColumn({
  children,
  testID,
}: PropsWithChildren<{ testID?: string }>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().column}
      testID={testID}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, gutter, isCompact }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    minHeight: isCompact ? 56 : 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginStart: -SPACE.sm,
  },
  title: { flexShrink: 1 },
  headerEnd: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingStart: SPACE.sm,
  },
  column: { gap: isCompact ? SPACE.lg : SPACE.xl, paddingBottom: gutter },
}));
