import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { IconTile, type IconTileProps } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconTileProps {
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  testID,
  ...tileProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      testID={testID}
      style={styles.button}
    >
      <IconTile {...tileProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
