import { SetupRow } from '../../components/records/NoteRows';
import { RecordListScreen } from '../../components/records/RecordListScreen';
import { SetupFormSheet } from '../../components/records/SetupFormSheet';
import { useDisciplineSections } from '../../components/records/useDisciplineSections';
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
