import { useMemo, useState } from 'react';
import type { Competition } from '../../../domain/competition/types';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { IconBadge } from '../../common/Badge';
import { ListRow } from '../../common/ListRow';
import { VirtualList } from '../../common/VirtualList';
import { TextField } from '../../forms/TextField';
import { DiscardSheet } from '../../sheets/DiscardSheet';
import { Sheet } from '../../sheets/Sheet';
import { AddAthletesButton } from './AddAthletesButton';
import { AthleteRow } from './AthleteRow';
import { previewAthleteList, type InvalidLine, type ValidLine } from './previewAthleteList';

export function PasteAthletesSheet({ competition }: { competition: Competition }) {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const [text, setText] = useState('');
  const { validLines, invalidLines, error } = useMemo(
    () => previewAthleteList(text, competition),
    [text, competition],
  );
  const pastedAthletes = validLines.map(({ athlete }) => athlete);
  const allAthletes = [...competition.athletes, ...pastedAthletes];
  const isGraded = competition.editionId !== null;

  function renderLine(line: ValidLine | InvalidLine) {
    return 'athlete' in line ? (
      <AthleteRow
        testID="pasted-athlete"
        athlete={line.athlete}
        athletes={allAthletes}
        editionId={competition.editionId}
      />
    ) : (
      <ListRow
        testID="invalid-line"
        title={line.text}
        subtitle={line.error}
        subtitleLineCount={0}
        leading={<IconBadge icon="alert-circle" color="negative" />}
      />
    );
  }

  return (
    <Sheet
      title={t('competitions.paste.title')}
      isScrollable={false}
      onDismiss={text.trim() ? () => openSheet(<DiscardSheet onDiscard={closeSheet} />) : undefined}
      footer={
        <AddAthletesButton
          competitionId={competition.id}
          athletes={invalidLines.length > 0 ? [] : pastedAthletes}
        />
      }
    >
      <VirtualList<ValidLine | InvalidLine>
        header={
          <TextField
            testID="athlete-list"
            label={t('competitions.paste.label')}
            placeholder={t(
              isGraded ? 'competitions.paste.gradedPlaceholder' : 'competitions.paste.placeholder',
            )}
            hint={t(isGraded ? 'competitions.paste.gradedHint' : 'competitions.paste.hint')}
            error={error}
            multiline
            autoCapitalize="words"
            autoCorrect={false}
            value={text}
            onChange={setText}
          />
        }
        sections={[
          {
            key: 'invalid',
            title: t('competitions.paste.invalidLines', { count: invalidLines.length }),
            data: invalidLines,
          },
          { key: 'valid', title: t('competitions.paste.preview'), data: validLines },
        ]}
        renderRow={renderLine}
      />
    </Sheet>
  );
}
