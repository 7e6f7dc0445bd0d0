import type { ReactNode } from 'react';
import type { SessionContent } from '../../../domain/training/types';
import { useProfile } from '../../../hooks/useProfile';
import { joinDetails } from '../../../i18n/formatText';
import { Fill, Row } from '../../common/Layout';
import { ListRow } from '../../common/ListRow';
import { ActivityBadge } from '../ActivityBadge';
import { formatSessionSummary } from '../formatSession';

type SessionRowProps = {
  session: SessionContent;
  note?: string;
  onPress: () => void;
  testID: string;
  /** `RowIconButton` elements at the end of the row. */
  children?: ReactNode;
};

export function SessionRow({ session, note, children, ...touchableProps }: SessionRowProps) {
  const units = useProfile((profile) => profile.units);
  const row = (
    <ListRow
      title={session.name}
      subtitle={joinDetails(formatSessionSummary(session, units), note)}
      leading={<ActivityBadge type={session.type} />}
      trailing={children ? null : undefined}
      {...touchableProps}
    />
  );
  if (!children) return row;

  return (
    <Row>
      <Fill>{row}</Fill>
      {children}
    </Row>
  );
}
