import { SetupRow } from '../../components/records/notes/NoteRows';
import { SetupFormSheet } from '../../components/records/notes/SetupFormSheet';
import { useDisciplineSections } from '../../components/records/notes/useDisciplineSections';
import { RecordListScreen } from '../../components/records/RecordListScreen';
import { useCollection } from '../../hooks/useCollection';

export function SetupsScreen() {
  const sections = useDisciplineSections(useCollection('setups'));
  return (
    <RecordListScreen
      tab="setups"
      addSheet={<SetupFormSheet />}
      sections={sections}
      renderRow={(setup) => <SetupRow setup={setup} />}
    />
  );
}
