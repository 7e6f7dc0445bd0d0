import type { SessionContent } from '../../../domain/training/types';
import { ListCard } from '../../common/ListCard';
import { ItemRow } from './ItemRow';
import { SessionStats } from './SessionStats';

export function SessionDetails({ session }: { session: SessionContent }) {
  return (
    <>
      <SessionStats session={session} />
      <ListCard>
        {session.items.map((item, index) => (
          <ItemRow key={index} type={session.type} item={item} index={index} />
        ))}
      </ListCard>
    </>
  );
}
