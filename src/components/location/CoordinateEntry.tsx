import Info from 'lucide-react-native/icons/info';
import { mapValues, round } from 'lodash-es';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { createCoordinatePlace } from '../../location/createPlace';
import {
  parseCoordinate,
  parseCoordinatePair,
  parseCoordinates,
  type Axis,
} from '../../location/parseCoordinates';
import type { Place } from '../../location/place';
import { SPACE } from '../../theme/tokens';
import { Banner } from '../ui/Banner';
import { CoordinateField } from './CoordinateField';
import { FormScrollView } from './FormLayout';
import { PlaceSummary } from './PlaceSummary';

interface CoordinateEntryProps {
  place: Place | null;
  onChange(place: Place | null): void;
}

export function CoordinateEntry({ place, onChange }: CoordinateEntryProps) {
  const { t } = useTranslation();
  const longitudeInput = useRef<TextInput>(null);
  const [texts, setTexts] = useState({ latitude: '', longitude: '' });
  const [focusedAxis, setFocusedAxis] = useState<Axis | null>(null);

  /** A pair fills both fields, but only when `isComplete`: "52.4, -1" may be half typed. */
  function updateText(axis: Axis, text: string, isComplete: boolean) {
    const pair = isComplete ? parseCoordinatePair(text) : null;
    const nextTexts = pair
      ? mapValues(pair, degrees => String(round(degrees, 5)))
      : { ...texts, [axis]: text };
    const position = parseCoordinates(nextTexts.latitude, nextTexts.longitude);
    setTexts(nextTexts);
    onChange(position && createCoordinatePlace(position));
  }

  /** Returns null for an error that the typing in progress can still correct. */
  function getVisibleError(axis: Axis) {
    const parsed = parseCoordinate(texts[axis], axis);
    if ('degrees' in parsed) {
      return null;
    }
    const isVisible = {
      EMPTY: focusedAxis === null && Object.values(texts).some(Boolean),
      UNREADABLE: focusedAxis !== axis,
      OUT_OF_RANGE: true,
      WRONG_AXIS: true,
    };
    return isVisible[parsed.error] ? parsed.error : null;
  }

  const getFieldProps = (axis: Axis) => ({
    axis,
    value: texts[axis],
    error: getVisibleError(axis),
    onChangeText(text: string) {
      const isPasted = Math.abs(text.length - texts[axis].length) !== 1;
      updateText(axis, text, isPasted);
    },
    onFocus: () => setFocusedAxis(axis),
    onBlur() {
      setFocusedAxis(current => (current === axis ? null : current));
      updateText(axis, texts[axis], true);
    },
  });

  return (
    <FormScrollView>
      <View style={styles.fields}>
        <CoordinateField
          {...getFieldProps('latitude')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => longitudeInput.current?.focus()}
        />
        <CoordinateField
          {...getFieldProps('longitude')}
          ref={longitudeInput}
          returnKeyType="done"
        />
      </View>
      {place ? (
        <PlaceSummary place={place} />
      ) : (
        <Banner icon={Info} message={t('location.coordinates.hint')} />
      )}
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACE.md },
});
