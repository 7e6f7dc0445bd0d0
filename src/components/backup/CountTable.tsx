import { Fragment } from 'react';
import styled from 'styled-components/native';
import { t } from '../../i18n';
import { COLLECTION_NAMES } from '../../storage/collections';
import type { RecordCounts } from '../../storage/countRecords';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Divider, Row } from '../common/Layout';
import { Text } from '../common/Text';

type CountColumn = {
  label: string;
  counts: RecordCounts;
  /** Displayed for a collection that has no count. */
  unknownText: string;
};

const Container = styled(Card)`
  padding-top: ${spacing.xs}px;
  padding-bottom: ${spacing.xs}px;
`;

const TableLine = styled(Row)`
  gap: ${spacing.sm}px;
  padding: ${spacing.sm}px 0;
`;

const NameCell = styled(Text)`
  flex: 1;
`;

const CountCell = styled(Text)`
  width: 23%;
`;

/** One row per collection that is not empty in every column. The last column is emphasized. */
export function CountTable({ columns }: { columns: CountColumn[] }) {
  const names = COLLECTION_NAMES.filter((name) => columns.some(({ counts }) => counts[name] !== 0));

  return (
    <Container>
      <TableLine aria-hidden>
        <NameCell variant="label" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('backup.table.contents')}
        </NameCell>
        {columns.map(({ label }) => (
          <CountCell
            key={label}
            variant="label"
            align="right"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          >
            {label}
          </CountCell>
        ))}
      </TableLine>
      {names.map((name) => {
        const title = t(`collections.${name}`);
        const cells = columns.map(({ counts, unknownText }) => counts[name] ?? unknownText);
        const cellLabels = columns.map(({ label }, index) => `${label} ${cells[index]}`);
        return (
          <Fragment key={name}>
            <Divider />
            <TableLine
              testID={`count-${name}`}
              accessible
              aria-label={[title, ...cellLabels].join(', ')}
            >
              <NameCell>{title}</NameCell>
              {cells.map((cell, index) => (
                <CountCell
                  key={index}
                  weight={index === cells.length - 1 ? 'bold' : 'regular'}
                  color={index === cells.length - 1 ? 'text' : 'muted'}
                  align="right"
                  maxFontSizeMultiplier={1.3}
                  isNumeric
                >
                  {cell}
                </CountCell>
              ))}
            </TableLine>
          </Fragment>
        );
      })}
    </Container>
  );
}
