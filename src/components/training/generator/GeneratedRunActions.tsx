import { findEqualSession } from '../../../domain/training/sessions';
import type { SessionContent } from '../../../domain/training/types';
import { useCollection, useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useServices } from '../../../hooks/useServices';
import { useOpenSheet } from '../../../hooks/useSheet';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Fill, Row } from '../../common/Layout';
import { AddToScheduleSheet } from '../schedule/AddToScheduleSheet';

/** Save and Schedule. Both reuse a library session equal to `content` instead of adding a copy. */
export function GeneratedRunActions({ content }: { content: SessionContent }) {
  const { createId } = useServices();
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const { saveRecord } = useRecordActions(useCollectionStore('sessions'));
  const savedSession = findEqualSession(useCollection('sessions'), content);
  const getSession = () => savedSession ?? { ...content, id: createId() };

  function saveSession() {
    if (saveRecord(getSession())) {
      showToast({ message: t('training.editor.saved', { name: content.name }) });
    }
  }

  return (
    <Row $gap="sm">
      <Fill>
        <Button
          testID="generated-save"
          variant="secondary"
          isCompact
          icon={savedSession ? 'bookmark' : 'bookmark-outline'}
          label={t(savedSession ? 'training.generator.saved' : 'common.save')}
          onPress={saveSession}
        />
      </Fill>
      <Fill>
        <Button
          testID="generated-schedule"
          variant="secondary"
          isCompact
          icon="calendar-outline"
          label={t('training.generator.schedule')}
          onPress={() => openSheet(<AddToScheduleSheet session={getSession()} />)}
        />
      </Fill>
    </Row>
  );
}
