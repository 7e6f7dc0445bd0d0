import { editions, findUngradableDisciplines } from '../../data/editions';
import type { CombinedEvent } from '../../domain/events/types';
import type { Edition } from '../../domain/scoring/ageGrading';
import { t } from '../../i18n';
import { ListCard } from '../common/ListCard';
import { RadioRow } from '../forms/RadioRow';

type EditionListProps = {
  value: string;
  onChange: (editionId: string) => void;
  /** Disables each edition that lacks a factor for `event` at one of `ages`. */
  usage?: { event: CombinedEvent; ages: number[] };
};

export function EditionList({ value, onChange, usage }: EditionListProps) {
  const descriptions: Record<string, string> = t('grading.editions', { returnObjects: true });

  function findDisabledReason({ id: editionId }: Edition): string | undefined {
    if (!usage) return undefined;
    for (const age of usage.ages) {
      const missing = findUngradableDisciplines(usage.event, { age, editionId });
      const names = missing.map(({ name }) => name).join(', ');
      if (missing.length > 0) return t('grading.missingFactors', { age, names });
    }
    return undefined;
  }

  function describeEdition({ id, minAge }: Edition): string | undefined {
    const age = usage?.ages.find((candidate) => candidate < minAge);
    return age === undefined ? descriptions[id] : t('grading.belowMinAge', { minAge, age });
  }

  return (
    <ListCard>
      {editions.map((edition) => (
        <RadioRow
          key={edition.id}
          testID={`edition-${edition.id}`}
          title={edition.name}
          subtitle={describeEdition(edition)}
          disabledReason={findDisabledReason(edition)}
          isSelected={edition.id === value}
          onPress={() => onChange(edition.id)}
        />
      ))}
    </ListCard>
  );
}
