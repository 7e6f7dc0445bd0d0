import { useEffect, useRef } from 'react';
import { useWindowDimensions, type ScrollView, type View } from 'react-native';
import styled from 'styled-components/native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '../../theme/tokens';
import { Chip } from './Chip';
import { CHIP_GAP, ChipRow } from './ChipRow';
import type { OptionControlProps } from './Option';

const Content = styled.View`
  flex-direction: row;
  gap: ${CHIP_GAP}px;
`;

/** A horizontally scrolling single choice, which centres the selected chip. */
export function ChipGroup<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionControlProps<T>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const selectedChipRef = useRef<View>(null);
  const isLaidOutRef = useRef(false);
  const windowWidth = useWindowDimensions().width;

  const centerSelectedChip = useLatestCallback(({ animated }: { animated: boolean }) => {
    if (!contentRef.current) return;
    selectedChipRef.current?.measureLayout(contentRef.current, (left, _top, width) => {
      const x = Math.max(0, spacing.lg + left + (width - windowWidth) / 2);
      scrollViewRef.current?.scrollTo({ x, animated });
    });
  });

  useEffect(() => {
    if (isLaidOutRef.current) centerSelectedChip({ animated: true });
  }, [centerSelectedChip, value]);

  return (
    <ChipRow
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      onContentSizeChange={() => {
        isLaidOutRef.current = true;
        centerSelectedChip({ animated: false });
      }}
    >
      <Content ref={contentRef} collapsable={false}>
        {options.map((option) => (
          <Chip
            key={option.value}
            ref={option.value === value ? selectedChipRef : undefined}
            testID={option.testID}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Content>
    </ChipRow>
  );
}
