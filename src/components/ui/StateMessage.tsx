import { ScrollView } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import type { IconGlyph } from './Icon';
import { IconTile } from './IconTile';

interface StateMessageProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: Action;
  testID?: string;
}

/** An empty or error state, centred in the space that it fills. */
export function StateMessage({
  icon,
  title,
  message,
  action,
  testID,
}: StateMessageProps) {
  const { isCompact } = useTheme();
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID={testID}
    >
      <IconTile icon={icon} size={isCompact ? 48 : 88} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ isCompact }) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: isCompact ? SPACE.xs : SPACE.sm,
    padding: isCompact ? SPACE.sm : SPACE.xl,
  },
  action: { marginTop: isCompact ? SPACE.md : SPACE.lg },
  title: { marginTop: isCompact ? SPACE.xs : SPACE.lg },
  message: { maxWidth: 520 },
}));
