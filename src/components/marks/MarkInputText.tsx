import type { Discipline } from '../../domain/events/types';
import { expandInput } from '../../domain/marks/digitInput';
import { Text, type TextProps } from '../common/Text';

type MarkInputTextProps = Pick<TextProps, 'variant' | 'weight' | 'align' | 'color' | 'testID'> & {
  /** Uncommitted input; empty text displays dimmed zeros. */
  text: string;
  discipline: Discipline;
};

/** Displays input as it will be read, with the implied zeros dimmed. */
export function MarkInputText({ text, discipline, ...textProps }: MarkInputTextProps) {
  const { typedText, paddingText } = expandInput(text, discipline);
  const placeholder = discipline.group === 'distance' ? '0:00.00' : '0.00';

  return (
    <Text {...textProps} isNumeric numberOfLines={1}>
      {typedText}
      <Text variant={textProps.variant} weight="regular" color="muted" isNumeric>
        {text === '' ? placeholder : paddingText}
      </Text>
    </Text>
  );
}
