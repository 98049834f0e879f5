import { useState } from 'react';
import { CardGroup } from './CardGroup';
import { Dialog } from './Dialog';
import { ListRow, RadioRow } from './ListRow';
import type { PickerProps } from './SegmentedPicker';

interface PickerRowProps<T> extends PickerProps<T> {
  subtitle?: string;
  /** Shown under the options. */
  footnote?: string;
}

/** A row that shows the selected option and opens the others as a radio list. */
export function PickerRow<T extends string | number>({
  title,
  subtitle,
  footnote,
  options,
  value,
  onChange,
  testID,
}: PickerRowProps<T>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: T) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        testID={testID}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <CardGroup footnote={footnote}>
            {options.map(option => (
              <RadioRow
                key={option.value}
                title={option.label}
                subtitle={option.description}
                isSelected={option.value === value}
                onSelect={() => selectValue(option.value)}
                testID={`${testID}-${option.value}`}
              />
            ))}
          </CardGroup>
        </Dialog>
      )}
    </>
  );
}
