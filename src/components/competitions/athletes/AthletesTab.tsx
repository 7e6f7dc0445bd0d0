import styled from 'styled-components/native';
import { findRepeatedBibs } from '../../../domain/competition/bibs';
import type { Athlete } from '../../../domain/competition/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { Fill, Row } from '../../common/Layout';
import { Notice } from '../../common/Notice';
import { RowIconButton } from '../../common/RowIconButton';
import { VirtualList } from '../../common/VirtualList';
import { CompetitionLayout, type CompetitionTabProps } from '../CompetitionLayout';
import { useOpenScorecard } from '../useOpenScorecard';
import { AthleteActions } from './AthleteActions';
import { AthleteRow } from './AthleteRow';
import { EditAthleteSheet } from './EditAthleteSheet';

const Content = styled(Fill)`
  padding-top: ${spacing.md}px;
`;

export function AthletesTab({ competition, onTabChange }: CompetitionTabProps) {
  const openSheet = useOpenSheet();
  const openScorecard = useOpenScorecard(competition.id);
  const { athletes, editionId } = competition;
  const repeatedBibs = findRepeatedBibs(athletes);

  const bibWarning = (
    <Notice
      testID="repeated-bibs"
      severity="warning"
      message={t('competitions.athletes.bibsRepeated', {
        count: repeatedBibs.length,
        bibs: repeatedBibs.join(', '),
      })}
    />
  );

  function renderAthlete(athlete: Athlete) {
    return (
      <Row>
        <Fill>
          <AthleteRow
            testID={`athlete-row-${athlete.id}`}
            athlete={athlete}
            athletes={athletes}
            editionId={editionId}
            accessibilityHint={t('competitions.standings.scorecardHint')}
            onPress={() => openScorecard(athlete.id)}
          />
        </Fill>
        <RowIconButton
          icon="create-outline"
          size={20}
          color="muted"
          label={t('competitions.athletes.edit', { name: athlete.name })}
          onPress={() =>
            openSheet(<EditAthleteSheet competition={competition} athlete={athlete} />)
          }
        />
      </Row>
    );
  }

  return (
    <CompetitionLayout
      tab="athletes"
      competition={competition}
      onTabChange={onTabChange}
      footer={<AthleteActions competition={competition} />}
    >
      <Content>
        <VirtualList
          header={repeatedBibs.length > 0 ? bibWarning : undefined}
          sections={[
            {
              key: 'athletes',
              title: t('competitions.athleteCount', { count: athletes.length }),
              data: athletes,
            },
          ]}
          renderRow={renderAthlete}
        />
      </Content>
    </CompetitionLayout>
  );
}
