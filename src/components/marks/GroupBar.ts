import styled from 'styled-components/native';
import type { DisciplineGroup } from '../../domain/events/types';

/** The vertical bar before a discipline's name, in the colour of its group. */
export const GroupBar = styled.View<{ $group: DisciplineGroup }>`
  width: 4px;
  height: 24px;
  border-radius: 2px;
  background-color: ${({ theme, $group }) => theme.colors[$group]};
`;
