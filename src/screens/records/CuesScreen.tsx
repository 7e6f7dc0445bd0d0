import { CueFormSheet } from '../../components/records/notes/CueFormSheet';
import { CueRow } from '../../components/records/notes/NoteRows';
import { useDisciplineSections } from '../../components/records/notes/useDisciplineSections';
import { RecordListScreen } from '../../components/records/RecordListScreen';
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
