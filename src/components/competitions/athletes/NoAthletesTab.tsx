import { t } from '../../../i18n';
import { EmptyState } from '../../common/EmptyState';
import { ScrollContent } from '../../common/ScrollContent';
import {
  CompetitionLayout,
  type CompetitionTab,
  type CompetitionTabProps,
} from '../CompetitionLayout';
import { AthleteActions } from './AthleteActions';

/** Replaces the content of every tab until the competition has an athlete. */
export function NoAthletesTab(props: CompetitionTabProps & { tab: CompetitionTab }) {
  return (
    <CompetitionLayout {...props} footer={<AthleteActions competition={props.competition} />}>
      <ScrollContent>
        <EmptyState
          icon="people"
          title={t('competitions.athletes.empty.title')}
          message={t('competitions.athletes.empty.message')}
        />
      </ScrollContent>
    </CompetitionLayout>
  );
}
