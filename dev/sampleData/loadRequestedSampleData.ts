import { toCalendarDate } from '../../src/domain/dates';
import { createSampleData } from './createSampleData';
import { SAMPLE_SIZES } from './SampleData';
import { serializeData } from './serializeData';

/** Replaces the preview's storage if the URL has `?data=sample` or `?data=large`. */
export function loadRequestedSampleData() {
  const requestedSize = new URLSearchParams(location.search).get('data');
  const size = SAMPLE_SIZES.find((candidate) => candidate === requestedSize);
  if (!size) return;

  localStorage.clear();
  const data = createSampleData({ size, today: toCalendarDate(Date.now()) });
  serializeData(data).forEach(([key, text]) => localStorage.setItem(key, text));
  // Without the parameter, a reload keeps later changes.
  history.replaceState(null, '', location.pathname);
}
