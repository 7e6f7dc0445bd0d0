import styled from 'styled-components/native';
import type { LeaderProjection } from '../../../domain/competition/passingMarks';
import { formatEntry } from '../../../domain/marks/formatMark';
import { findImperialText } from '../../../domain/marks/imperial';
import { isMeasured, type MeasuredEntry } from '../../../domain/marks/types';
import { useProfile } from '../../../hooks/useProfile';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { formatRowName } from '../../../i18n/formatEquipment';
import { joinDetails } from '../../../i18n/formatText';
import { radii, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Icon } from '../../common/Icon';
import { Fill } from '../../common/Layout';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { MarkSheet } from '../../marks/MarkSheet';
import { useUpdateCompetition } from '../useCompetitions';

type LeaderMarkCardProps = { competitionId: string; projection: LeaderProjection };

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: ${spacing.sm}px ${spacing.lg}px;
  border-radius: ${radii.md}px;
`;

/** The leader's mark that the passing marks assume. It is editable until the result is entered. */
export function LeaderMarkCard({ competitionId, projection }: LeaderMarkCardProps) {
  const openSheet = useOpenSheet();
  const units = useProfile((profile) => profile.units);
  const updateCompetition = useUpdateCompetition(competitionId);
  const { leader, parameters, entry, source, isHandTimed, finalTotal } = projection;
  const { discipline } = parameters;
  const { name } = leader;
  const isEditable = source !== 'entered';

  function saveExpectedMark({ mark }: MeasuredEntry) {
    updateCompetition(() => ({
      expectedMark: { athleteId: leader.id, disciplineId: discipline.id, mark },
    }));
  }

  function openMarkSheet() {
    openSheet(
      <MarkSheet
        title={t('competitions.passing.sheetTitle', {
          discipline: formatRowName(parameters),
          name,
        })}
        discipline={discipline}
        parameters={parameters}
        isHandTimed={isHandTimed}
        initialEntry={isMeasured(entry) ? entry : undefined}
        onSubmit={saveExpectedMark}
      />,
    );
  }

  const card = (
    <Container testID="leader-mark" $tone="accent" $gap="sm" accessible={!isEditable}>
      <Fill>
        <Text weight="semiBold" maxFontSizeMultiplier={1.3}>
          {isEditable
            ? t(`competitions.passing.leaderMark.${discipline.kind}`, { name })
            : t('competitions.passing.enteredMark', { name })}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {joinDetails(
            isMeasured(entry) && findImperialText(entry, discipline, units),
            t('competitions.passing.finalTotal', { finalTotal }),
            source === 'estimated' && t('competitions.passing.estimated'),
          )}
        </Text>
      </Fill>
      <Text variant="title" weight="extraBold" color="accentText" isNumeric>
        {formatEntry(entry, discipline.kind)}
      </Text>
      {isEditable && <Icon name="create-outline" color="accentText" />}
    </Container>
  );
  if (!isEditable) return card;

  return (
    <Touchable accessibilityHint={t('competitions.passing.change')} onPress={openMarkSheet}>
      {card}
    </Touchable>
  );
}
