import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACE } from '../../theme/tokens';
import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { SwitchIndicator } from './Switch';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the row's end. */
  value?: string;
  tone?: Tone;
  /** Whether `title` runs in its own direction. */
  isUserText?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the row's end, outside the row's touch target. */
  accessory?: ReactNode;
  testID?: string;
}

interface BaseRowProps extends RowContentProps {
  isHighlighted?: boolean;
  touchableProps?: TouchableProps;
}

function BaseRow({
  title,
  subtitle,
  value,
  tone,
  isUserText,
  leading,
  trailing,
  accessory,
  testID,
  isHighlighted,
  touchableProps,
}: BaseRowProps) {
  const styles = useStyles();
  const contentStyle = [
    styles.content,
    Boolean(accessory) && styles.beforeAccessory,
  ];
  const content = (
    <>
      {leading}
      <View style={styles.titles}>
        <AppText
          variant="label"
          tone={isHighlighted ? 'accent' : tone}
          isUserText={isUserText}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText tone="secondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
    </>
  );
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {touchableProps ? (
        <Touchable style={contentStyle} testID={testID} {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle} testID={testID}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

interface ListRowProps extends RowContentProps {
  isHighlighted?: boolean;
  /** Makes the row a button, with a chevron unless `trailing` is given. */
  onPress?(): void;
}

export function ListRow({ onPress, ...rowProps }: ListRowProps) {
  return (
    <BaseRow
      trailing={
        onPress && (
          <Icon glyph={ChevronRight} size={20} tone="secondary" isDirectional />
        )
      }
      touchableProps={onPress && { onPress }}
      {...rowProps}
    />
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <BaseRow
      trailing={<SwitchIndicator isOn={isOn} />}
      touchableProps={{
        role: 'switch',
        'aria-checked': isOn,
        'aria-label': rowProps.title,
        accessibilityHint: rowProps.subtitle,
        onPress: () => onChange(!isOn),
      }}
      {...rowProps}
    />
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect(): void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps) {
  return (
    <BaseRow
      isHighlighted={isSelected}
      trailing={isSelected && <Icon glyph={Check} tone="accent" />}
      touchableProps={{
        role: 'radio',
        'aria-checked': isSelected,
        onPress: onSelect,
      }}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isCompact }) => {
  const inset = isCompact ? SPACE.lg : SPACE.xl;
  return {
    row: { flexDirection: 'row', alignItems: 'center' },
    highlighted: { backgroundColor: colors.tint },
    content: {
      flex: 1,
      minHeight: isCompact ? 52 : 64,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      paddingStart: inset,
      paddingEnd: inset,
      paddingVertical: isCompact ? SPACE.sm : SPACE.md,
    },
    beforeAccessory: { paddingEnd: SPACE.md },
    titles: { flex: 1, alignItems: 'flex-start' },
    value: { maxWidth: '55%' },
    accessory: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingEnd: inset,
    },
  };
});
