import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import {
  DEGREE_LIMITS,
  MAX_COORDINATE_LENGTH,
  type Axis,
  type CoordinateError,
} from '../../location/parseCoordinates';
import { useFormatter } from '../../state/LocaleProvider';
import { LEFT_TO_RIGHT } from '../../theme/fonts';
import { TextField } from '../ui/TextField';

/** The position of the Kaʿbah. */
const EXAMPLES = { latitude: 21.4225, longitude: 39.8262 };

interface CoordinateFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'label'
> {
  axis: Axis;
  error: CoordinateError | null;
}

export function CoordinateField({
  axis,
  error,
  ...fieldProps
}: CoordinateFieldProps) {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const example = formatDecimal(EXAMPLES[axis]);
  const errorValues = { example, limit: DEGREE_LIMITS[axis] };
  return (
    <TextField
      label={t(`location.coordinates.${axis}`)}
      placeholder={example}
      errorMessage={
        error
          ? t(`location.coordinates.errors.${error}`, errorValues)
          : undefined
      }
      // The numeric keypad of iOS has no minus sign.
      keyboardType={
        Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
      }
      maxLength={MAX_COORDINATE_LENGTH}
      style={styles.field}
      inputStyle={LEFT_TO_RIGHT}
      testID={`${axis}-field`}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
