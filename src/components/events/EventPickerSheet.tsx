import { useTranslation } from 'react-i18next';
import type { CombinedEvent } from '../../domain/events/types';
import { useCloseSheet } from '../../hooks/useSheet';
import { Sheet } from '../sheets/Sheet';
import { EventList } from './EventList';

export function EventPickerSheet({ onSelect }: { onSelect: (event: CombinedEvent) => void }) {
  const { t } = useTranslation();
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
