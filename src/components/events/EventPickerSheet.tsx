import type { CombinedEvent } from '../../domain/events/types';
import { useCloseSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Sheet } from '../sheets/Sheet';
import { EventList } from './EventList';

export function EventPickerSheet({ onSelect }: { onSelect: (event: CombinedEvent) => void }) {
  const closeSheet = useCloseSheet();

  function selectEvent(event: CombinedEvent) {
    closeSheet();
    onSelect(event);
  }

  return (
    <Sheet title={t('events.chooseEvent')} isScrollable={false}>
      <EventList onSelect={selectEvent} />
    </Sheet>
  );
}
