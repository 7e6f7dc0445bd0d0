import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { sortByDiscipline } from '../../../data/records/defaults';
import type { Setup, TechniqueCue } from '../../../domain/records/types';
import { useCollection } from '../../../hooks/useCollection';
import type { ListSection } from '../../common/listChunks';
import { useFormatSubject } from '../performances/useFormatSubject';

/** Groups `notes` by discipline, in the main event's order. */
export function useDisciplineSections<T extends Setup | TechniqueCue>(
  notes: T[],
): ListSection<T>[] {
  const profile = useCollection('profile');
  const formatSubject = useFormatSubject();
  const sections = Object.entries(groupBy(sortBy(notes, 'kind'), 'disciplineId')).map(
    ([key, data]) => ({ key, title: formatSubject(key), data }),
  );
  return sortByDiscipline(sections, ({ key }) => key, profile);
}
