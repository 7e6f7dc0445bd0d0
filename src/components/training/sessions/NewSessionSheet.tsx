import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '../../../domain/dates';
import { SESSION_TYPES, type SessionType } from '../../../domain/training/types';
import { useServices } from '../../../hooks/useServices';
import { useCloseSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { Sheet } from '../../sheets/Sheet';
import { ActivityBadge } from '../ActivityBadge';

/** Asks for a session type and opens its editor, passing `scheduleDate` on. */
export function NewSessionSheet({ scheduleDate }: { scheduleDate?: CalendarDate }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const closeSheet = useCloseSheet();

  function openEditor(type: SessionType) {
    closeSheet();
    const session = { id: createId(), type, name: '', roundCount: 1, items: [] };
    navigation.navigate('SessionEditor', { session, scheduleDate });
  }

  return (
    <Sheet title={t('training.library.new')}>
      <ListCard>
        {SESSION_TYPES.map((type) => (
          <ListRow
            key={type}
            testID={`new-${type}`}
            title={t(`training.types.${type}`)}
            subtitle={t(`training.typeHints.${type}`)}
            leading={<ActivityBadge type={type} />}
            onPress={() => openEditor(type)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
