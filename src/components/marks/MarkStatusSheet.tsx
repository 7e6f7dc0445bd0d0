import { MARK_STATUSES, type MarkEntry } from '../../domain/marks/types';
import { t } from '../../i18n';
import { MenuSheet, type MenuItem } from '../sheets/MenuSheet';

const STATUS_ICONS = {
  NM: 'close-circle-outline',
  DNF: 'stop-circle-outline',
  DQ: 'flag-outline',
  DNS: 'exit-outline',
} as const;

type MarkStatusSheetProps = {
  title: string;
  hasEntry: boolean;
  /** Listed before the statuses. */
  extraItem?: MenuItem;
  /** An undefined `entry` clears the mark. */
  onSelect: (entry: MarkEntry | undefined) => void;
};

export function MarkStatusSheet({ title, hasEntry, extraItem, onSelect }: MarkStatusSheetProps) {
  return (
    <MenuSheet
      title={title}
      items={[
        extraItem,
        ...MARK_STATUSES.map((status) => ({
          testID: `status-${status}`,
          icon: STATUS_ICONS[status],
          title: t(`marks.statuses.${status}`),
          subtitle: t(status === 'DNS' ? 'marks.statusEnds' : 'marks.statusContinues', { status }),
          onPress: () => onSelect({ markStatus: status }),
        })),
        hasEntry && {
          testID: 'status-clear',
          icon: 'trash-outline',
          title: t('marks.clearMark'),
          isDestructive: true,
          onPress: () => onSelect(undefined),
        },
      ]}
    />
  );
}
