import { t } from '../../../i18n';
import type { en } from '../../../i18n/en';
import { SegmentedControl } from '../../common/SegmentedControl';

type Kind = keyof typeof en.records.kinds;

type KindControlProps<T> = { kinds: readonly T[]; value: T; onChange: (kind: T) => void };

/** Chooses between the kinds of record that share a form. */
export function KindControl<T extends Kind>({ kinds, value, onChange }: KindControlProps<T>) {
  const getLabel = (kind: Kind) => t(`records.kinds.${kind}`);
  return (
    <SegmentedControl
      label={t('records.fields.kind')}
      options={kinds.map((kind) => ({
        value: kind,
        label: getLabel(kind),
        testID: `kind-${kind}`,
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
