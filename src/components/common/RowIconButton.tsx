import type { ComponentProps } from 'react';
import styled from 'styled-components/native';
import { spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';

type RowIconButtonProps = ComponentProps<typeof IconButton> & {
  /** Pass false if another button follows, so that their touch targets do not overlap. */
  isLast?: boolean;
};

const LastIconButton = styled(IconButton)`
  margin-right: -${spacing.sm}px;
`;

/** A button at the end of a list row. A negative margin aligns its icon with the card's text. */
export function RowIconButton({ isLast = true, ...buttonProps }: RowIconButtonProps) {
  return isLast ? <LastIconButton {...buttonProps} /> : <IconButton {...buttonProps} />;
}
