import upperFirst from 'lodash/upperFirst';
import { isBibRepeated } from '../../../domain/competition/bibs';
import type { AthleteDetails } from '../../../domain/competition/types';
import { t } from '../../../i18n';
import { joinDetails } from '../../../i18n/formatText';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import type { TouchableProps } from '../../common/Touchable';
import { BibBadge } from '../BibBadge';
import { formatAge } from '../formatCompetition';

type AthleteRowProps = TouchableProps & {
  athlete: AthleteDetails;
  /** The whole field, including `athlete`. */
  athletes: AthleteDetails[];
  editionId: string | null;
};

export function AthleteRow({ athlete, athletes, editionId, ...touchableProps }: AthleteRowProps) {
  const hasRepeatedBib = isBibRepeated(athletes, athlete.bib);
  const details = joinDetails(
    formatAge(athlete.age, editionId),
    hasRepeatedBib && t('competitions.athletes.bibRepeated'),
  );

  return (
    <ListRow
      {...touchableProps}
      title={athlete.name}
      subtitle={upperFirst(details)}
      leading={<BibBadge bib={athlete.bib} />}
      trailing={hasRepeatedBib ? <Icon name="warning" color="accentText" /> : null}
    />
  );
}
