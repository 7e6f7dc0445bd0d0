import { getRemainingCapacity } from '../../../domain/competition/editCompetition';
import type { Competition } from '../../../domain/competition/types';
import { useCollectionWhileFocused } from '../../../hooks/useCollectionWhileFocused';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Fill, Row } from '../../common/Layout';
import { Notice } from '../../common/Notice';
import { formatAthleteLimit } from '../formatCompetition';
import { AddAthleteSheet } from './AddAthleteSheet';
import { CopySourceSheet } from './CopySourceSheet';
import { PasteAthletesSheet } from './PasteAthletesSheet';

/** The footer buttons that add athletes, or a notice if the competition is full. */
export function AthleteActions({ competition }: { competition: Competition }) {
  const openSheet = useOpenSheet();
  const sources = useCollectionWhileFocused('competitions').filter(
    ({ id, athletes }) => id !== competition.id && athletes.length > 0,
  );
  if (getRemainingCapacity(competition) === 0)
    return <Notice message={formatAthleteLimit(competition)} />;

  return (
    <>
      <Row $gap="sm">
        <Fill>
          <Button
            testID="athletes-paste"
            variant="secondary"
            icon="clipboard-outline"
            isCompact
            label={t('competitions.paste.title')}
            onPress={() => openSheet(<PasteAthletesSheet competition={competition} />)}
          />
        </Fill>
        {sources.length > 0 && (
          <Fill>
            <Button
              testID="athletes-copy"
              variant="secondary"
              icon="copy-outline"
              isCompact
              label={t('competitions.copy.action')}
              onPress={() => openSheet(<CopySourceSheet sources={sources} target={competition} />)}
            />
          </Fill>
        )}
      </Row>
      <Button
        testID="athletes-add"
        icon="add"
        label={t('competitions.athletes.add')}
        onPress={() => openSheet(<AddAthleteSheet competition={competition} />)}
      />
    </>
  );
}
