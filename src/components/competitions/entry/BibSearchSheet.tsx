import { MAX_BIB_LENGTH, searchBibs } from '../../../domain/competition/bibs';
import type { Athlete } from '../../../domain/competition/types';
import { useServices } from '../../../hooks/useServices';
import { useCloseSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Card } from '../../common/Card';
import { ListCard } from '../../common/ListCard';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';
import { Keypad } from '../../keypad/Keypad';
import { createClearKey } from '../../keypad/keys';
import { useDigitInput } from '../../keypad/useDigitInput';
import { Sheet } from '../../sheets/Sheet';
import { BibBadge } from '../BibBadge';

const MAX_LISTED_MATCH_COUNT = 3;

type BibSearchSheetProps = { athletes: Athlete[]; onSelect: (index: number) => void };

export function BibSearchSheet({ athletes, onSelect }: BibSearchSheetProps) {
  const { haptics } = useServices();
  const closeSheet = useCloseSheet();
  const { text, ...input } = useDigitInput('', MAX_BIB_LENGTH);
  const { matches, uniqueMatch } = searchBibs(athletes, text);
  const hasNoMatch = text !== '' && matches.length === 0;

  function selectAthlete(athlete: Athlete) {
    closeSheet();
    onSelect(athletes.indexOf(athlete));
  }

  function getMessage(): string {
    if (text === '') return t('competitions.bibSearch.hint');
    if (hasNoMatch) return t('competitions.bibSearch.noMatch', { bib: text });
    return uniqueMatch
      ? uniqueMatch.name
      : t('competitions.bibSearch.ambiguous', { count: matches.length });
  }

  return (
    <Sheet
      title={t('competitions.bibSearch.title')}
      keypad={
        <Keypad
          onCharacter={input.typeDigit}
          onBackspace={input.deleteDigit}
          onEnter={() => (uniqueMatch ? selectAthlete(uniqueMatch) : haptics.vibrate('error'))}
          enterText={t('competitions.bibSearch.go')}
          sideKey={createClearKey(input.clearText)}
        />
      }
    >
      <Card
        testID="bib-query"
        $tone={hasNoMatch ? 'negative' : 'accent'}
        accessible
        aria-live="polite"
      >
        <Text variant="display" align="center" color={text ? 'text' : 'muted'} isNumeric>
          {text || '0'}
        </Text>
        <Text
          align="center"
          weight={uniqueMatch ? 'bold' : 'regular'}
          color={uniqueMatch ? 'text' : 'muted'}
          numberOfLines={2}
        >
          {getMessage()}
        </Text>
      </Card>
      {!uniqueMatch && matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_LISTED_MATCH_COUNT).map((athlete) => (
            <ListRow
              key={athlete.id}
              testID={`bib-match-${athlete.id}`}
              title={athlete.name}
              leading={<BibBadge bib={athlete.bib} />}
              onPress={() => selectAthlete(athlete)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
