import type { ComponentProps, ReactElement, ReactNode } from 'react';
import type { Identified } from '../../domain/lists';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { EmptyState } from '../common/EmptyState';
import { FontScaleLimit } from '../common/FontScaleLimit';
import { Fill, Inset } from '../common/Layout';
import type { ListSection } from '../common/listChunks';
import { Screen } from '../common/Screen';
import { VirtualList } from '../common/VirtualList';

export const RECORD_TAB_ICONS = {
  bests: 'medal',
  setups: 'footsteps',
  cues: 'bulb',
  medications: 'medkit',
  schedule: 'calendar',
  history: 'time',
  progression: 'trending-up',
} as const;

export type RecordTab = keyof typeof RECORD_TAB_ICONS;

type RecordListScreenProps<T> = {
  /** Selects the icon, and the texts under `records.<tab>`. */
  tab: RecordTab;
  /** The sheet that the add buttons open. */
  addSheet: ReactElement;
  sections: ListSection<T>[];
  renderRow: (record: T, sectionKey: string) => ReactElement;
  /** Fixed above the list. */
  filters?: ReactNode;
  /** The list returns to its start when this changes. */
  filterKey?: string;
  /** Scrolls with the list. */
  header?: ReactElement;
  footer?: ReactElement;
  /** Overrides props of the tab's empty state. */
  emptyState?: Partial<ComponentProps<typeof EmptyState>>;
};

/** A tab of Records: a virtualized list with an add button and an empty state. */
export function RecordListScreen<T extends Identified>({
  tab,
  addSheet,
  filters,
  filterKey,
  emptyState,
  ...listProps
}: RecordListScreenProps<T>) {
  const openSheet = useOpenSheet();
  const addAction = { label: t(`records.${tab}.add`), onPress: () => openSheet(addSheet) };

  return (
    <Screen
      title={t(`records.${tab}.title`)}
      actions={[{ ...addAction, testID: 'record-add', icon: 'add' }]}
      isScrollable={false}
    >
      <Fill $gap="sm">
        {filters ? (
          <Inset>
            <FontScaleLimit>{filters}</FontScaleLimit>
          </Inset>
        ) : null}
        <VirtualList
          key={filterKey}
          testID="record-list"
          {...listProps}
          emptyState={
            <EmptyState
              icon={RECORD_TAB_ICONS[tab]}
              title={t(`records.${tab}.empty.title`)}
              message={t(`records.${tab}.empty.message`)}
              action={{ ...addAction, testID: 'record-add-first' }}
              {...emptyState}
            />
          }
        />
      </Fill>
    </Screen>
  );
}
