import { scoreScorecard } from '../../data/scorecards';
import type { ResultSet } from '../../domain/scorecard/types';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/formatText';
import { Fill, Row } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { RowIconButton } from '../common/RowIconButton';
import { Text } from '../common/Text';
import { SetMenuSheet } from './SetMenuSheet';

type ResultSetRowProps = { resultSet: ResultSet; isLoaded: boolean; onLoad: () => void };

export function ResultSetRow({ resultSet, isLoaded, onLoad }: ResultSetRowProps) {
  const openSheet = useOpenSheet();
  const { total, doneCount, rows } = scoreScorecard(resultSet);

  return (
    <Row>
      <Fill>
        <ListRow
          testID="result-set"
          title={resultSet.name}
          subtitle={joinDetails(
            formatDate(resultSet.date),
            doneCount < rows.length &&
              t('calculator.progress', { doneCount, rowCount: rows.length }),
            resultSet.ageGrading && t('grading.chip', { age: resultSet.ageGrading.age }),
            isLoaded && t('calculator.sets.isLoaded'),
          )}
          trailing={
            <Text
              variant="heading"
              weight="extraBold"
              color={isLoaded ? 'accentText' : 'text'}
              isNumeric
            >
              {total}
            </Text>
          }
          onPress={onLoad}
        />
      </Fill>
      <RowIconButton
        icon="ellipsis-vertical"
        size={18}
        color="muted"
        label={t('calculator.sets.actions', { name: resultSet.name })}
        onPress={() => openSheet(<SetMenuSheet resultSet={resultSet} onLoad={onLoad} />)}
      />
    </Row>
  );
}
