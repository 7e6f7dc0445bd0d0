import type { UltraweightSpecification } from '../../domain/events/equipment';
import { KILOGRAMS_PER_POUND } from '../../domain/units';
import { t } from '../../i18n';
import { ListCard } from '../common/ListCard';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { TableRow } from '../common/TableRow';

/** Ultraweights are named by their weight in pounds, so every profile displays both units. */
export function UltraweightSection({ ultraweights }: { ultraweights: UltraweightSpecification }) {
  return (
    <Section title={t('reference.implements.ultraweights')}>
      {!ultraweights.isConfirmed && <Notice message={t('reference.implements.unconfirmed')} />}
      <ListCard>
        {ultraweights.weightsLb.map((weightLb) => (
          <TableRow
            key={weightLb}
            testID="ultraweight"
            cells={[
              t('marks.ultraweight', { weightLb }),
              t('reference.implements.approximateKg', {
                weightKg: (weightLb * KILOGRAMS_PER_POUND).toFixed(1),
              }),
            ]}
            boldIndex={0}
          />
        ))}
      </ListCard>
    </Section>
  );
}
