import upperFirst from 'lodash/upperFirst';
import xor from 'lodash/xor';
import { useState } from 'react';
import { findCopiedAge } from '../../../data/competitions';
import type { AthleteDetails, Competition } from '../../../domain/competition/types';
import { t } from '../../../i18n';
import { formatDate, joinDetails } from '../../../i18n/formatText';
import { Stack } from '../../common/Layout';
import { ListCard } from '../../common/ListCard';
import { Notice } from '../../common/Notice';
import { VirtualList } from '../../common/VirtualList';
import { SwitchRow } from '../../forms/SwitchRow';
import { Sheet } from '../../sheets/Sheet';
import { formatAge, formatBib } from '../formatCompetition';
import { AddAthletesButton } from './AddAthletesButton';

type CopyAthletesSheetProps = { source: Competition; target: Competition };

/** Copies athletes without their marks. Those whose name is in `target` start unselected. */
export function CopyAthletesSheet({ source, target }: CopyAthletesSheetProps) {
  const isInTarget = ({ name }: AthleteDetails) =>
    target.athletes.some((athlete) => athlete.name === name);
  const [keepsBibs, setKeepsBibs] = useState(true);
  const [selectedIds, setSelectedIds] = useState(() =>
    source.athletes.filter((athlete) => !isInTarget(athlete)).map(({ id }) => id),
  );

  const candidates = source.athletes.map(({ id, name, bib, age }) => ({
    id,
    name,
    bib: keepsBibs ? bib : '',
    age: findCopiedAge(age, source.date, target),
  }));
  const hasDerivedAges = source.date !== target.date && candidates.some(({ age }) => age !== null);

  const header = (
    <Stack $gap="md">
      {hasDerivedAges && (
        <Notice
          severity="warning"
          message={t('competitions.copy.checkAges', { date: formatDate(source.date) })}
        />
      )}
      <ListCard>
        <SwitchRow
          testID="copy-everyone"
          title={t('competitions.copy.selectAll')}
          value={selectedIds.length === candidates.length}
          onChange={(isOn) => setSelectedIds(isOn ? candidates.map(({ id }) => id) : [])}
        />
        <SwitchRow
          testID="copy-bibs"
          title={t('competitions.copy.keepBibs')}
          value={keepsBibs}
          onChange={setKeepsBibs}
        />
      </ListCard>
    </Stack>
  );

  return (
    <Sheet
      title={t('competitions.copy.selectTitle')}
      subtitle={source.name}
      isScrollable={false}
      footer={
        <AddAthletesButton
          competitionId={target.id}
          athletes={candidates.filter(({ id }) => selectedIds.includes(id))}
        />
      }
    >
      <VirtualList
        header={header}
        sections={[{ key: 'athletes', title: t('competitions.tabs.athletes'), data: candidates }]}
        renderRow={(athlete) => (
          <SwitchRow
            testID={`copy-${athlete.id}`}
            title={athlete.name}
            subtitle={upperFirst(
              joinDetails(
                formatBib(athlete.bib),
                formatAge(athlete.age, target.editionId),
                isInTarget(athlete) && t('competitions.copy.alreadyEntered'),
              ),
            )}
            value={selectedIds.includes(athlete.id)}
            onChange={() => setSelectedIds(xor(selectedIds, [athlete.id]))}
          />
        )}
      />
    </Sheet>
  );
}
