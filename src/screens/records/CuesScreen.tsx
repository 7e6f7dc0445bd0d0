import { CueFormSheet } from '../../components/records/CueFormSheet';
import { CueRow } from '../../components/records/NoteRows';
import { RecordListScreen } from '../../components/records/RecordListScreen';
import { useDisciplineSections } from '../../components/records/useDisciplineSections';
import { useCollection } from '../../hooks/useCollection';

export function CuesScreen() {
  const sections = useDisciplineSections(useCollection('techniqueCues'));
  return (
    <RecordListScreen
      tab="cues"
      addSheet={<CueFormSheet />}
      sections={sections}
      renderRow={(cue) => <CueRow cue={cue} />}
    />
  );
}
