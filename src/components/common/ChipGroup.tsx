import { useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { OptionControlProps } from './Option';

/** A horizontally scrolling single choice, which starts with the selected chip in view. */
export function ChipGroup<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionControlProps<T>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function scrollToChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const centeredX = layout.x + layout.width / 2 - windowWidth / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredX), animated: false });
  }

  return (
    <ChipRow ref={scrollViewRef} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          testID={option.testID}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => option.value === value && scrollToChip(event)}
        />
      ))}
    </ChipRow>
  );
}
