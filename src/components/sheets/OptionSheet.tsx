import { Fragment } from 'react';
import { useCloseSheet } from '../../hooks/useSheet';
import { Chip } from '../common/Chip';
import { ChipGrid } from '../common/ChipGrid';
import type { Option } from '../common/Option';
import { Section } from '../common/Section';
import { Sheet } from './Sheet';

type OptionSheetProps<T> = {
  title: string;
  subtitle?: string;
  /** Groups without options are omitted. */
  groups: { title?: string; options: Option<T>[] }[];
  value: T;
  onChange: (value: T) => void;
};

/** A single choice among groups of chips. Pressing one closes the sheet. */
export function OptionSheet<T>({ groups, value, onChange, ...sheetProps }: OptionSheetProps<T>) {
  const closeSheet = useCloseSheet();

  function renderOptions(options: Option<T>[]) {
    return (
      <ChipGrid role="radiogroup">
        {options.map((option, index) => (
          <Chip
            key={index}
            testID={`option-${String(option.value)}`}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              closeSheet();
              if (option.value !== value) onChange(option.value);
            }}
          />
        ))}
      </ChipGrid>
    );
  }

  return (
    <Sheet {...sheetProps}>
      {groups
        .filter(({ options }) => options.length > 0)
        .map(({ title, options }, index) => (
          <Fragment key={index}>
            {title ? (
              <Section title={title}>{renderOptions(options)}</Section>
            ) : (
              renderOptions(options)
            )}
          </Fragment>
        ))}
    </Sheet>
  );
}
