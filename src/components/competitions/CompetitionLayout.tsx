import compact from 'lodash/compact';
import { memo, useMemo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getProgress } from '../../data/competitions';
import { getEvent } from '../../data/events';
import type { Competition } from '../../domain/competition/types';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import type { FooterProps } from '../common/Footer';
import { Inset } from '../common/Layout';
import { Screen } from '../common/Screen';
import type { HeaderAction } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { formatStage } from './formatCompetition';
import { EditCompetitionSheet } from './settings/EditCompetitionSheet';
import { ShareResultsSheet } from './standings/ShareResultsSheet';

const COMPETITION_TABS = ['standings', 'marks', 'athletes'] as const;
export type CompetitionTab = (typeof COMPETITION_TABS)[number];

export type CompetitionTabProps = {
  competition: Competition;
  onTabChange: (tab: CompetitionTab) => void;
};

type CompetitionLayoutProps = CompetitionTabProps &
  FooterProps & {
    tab: CompetitionTab;
    /** The row that the displayed standings end at. Defaults to the last contested row. */
    standingsIndex?: number | null;
    /** Called before a header action opens its sheet. */
    onHeaderAction?: () => void;
    children: ReactNode;
  };

const TabControl = memo(function TabControl({
  tab,
  onTabChange,
}: Pick<CompetitionLayoutProps, 'tab' | 'onTabChange'>) {
  return (
    <Inset>
      <SegmentedControl
        label={t('competitions.tabsLabel')}
        options={COMPETITION_TABS.map((value) => ({
          value,
          label: t(`competitions.tabs.${value}`),
          testID: `competition-tab-${value}`,
        }))}
        value={tab}
        onChange={onTabChange}
      />
    </Inset>
  );
});

/** The header and tab control around each tab, which supplies its own footer or keypad. */
export function CompetitionLayout({
  competition,
  tab,
  onTabChange,
  standingsIndex = null,
  onHeaderAction,
  children,
  ...footerProps
}: CompetitionLayoutProps) {
  const openSheet = useOpenSheet();
  const progress = useMemo(() => getProgress(competition), [competition]);
  const event = getEvent(competition.eventId);
  const hasMarks = progress.latestIndex !== null;

  const openShareSheet = useLatestCallback(() => {
    onHeaderAction?.();
    openSheet(<ShareResultsSheet competition={competition} rowIndex={standingsIndex} />);
  });
  const openEditSheet = useLatestCallback(() => {
    onHeaderAction?.();
    openSheet(<EditCompetitionSheet competition={competition} />);
  });

  const actions = useMemo(
    () =>
      compact<HeaderAction>([
        hasMarks && {
          testID: 'competition-share',
          icon: 'share-outline',
          label: t('competitions.share.title'),
          onPress: openShareSheet,
        },
        {
          testID: 'competition-edit',
          icon: 'options-outline',
          label: t('competitions.form.editTitle'),
          onPress: openEditSheet,
        },
      ]),
    [hasMarks, openEditSheet, openShareSheet],
  );

  return (
    <Screen
      {...footerProps}
      title={competition.name}
      subtitle={joinDetails(event.name, formatStage(event, progress, standingsIndex))}
      actions={actions}
      isScrollable={false}
    >
      <TabControl tab={tab} onTabChange={onTabChange} />
      {children}
    </Screen>
  );
}
