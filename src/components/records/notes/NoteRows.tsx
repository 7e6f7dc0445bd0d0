import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { getDiscipline } from '../../../data/disciplines';
import type { Setup, TechniqueCue } from '../../../domain/records/types';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { spacing } from '../../../theme/tokens';
import { IconBadge } from '../../common/Badge';
import { Fill } from '../../common/Layout';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { CueFormSheet } from './CueFormSheet';
import { SetupFormSheet } from './SetupFormSheet';

const KIND_ICONS = { runup: 'footsteps', blocks: 'flash', cue: 'bulb', warmup: 'flame' } as const;

const Container = styled(Touchable)`
  flex-direction: row;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px 0;
`;

type NoteRowProps = { note: Setup | TechniqueCue; formSheet: ReactElement; children: ReactNode };

/** Never truncates, because the athlete reads a note in full between attempts. */
function NoteRow({ note, formSheet, children }: NoteRowProps) {
  const openSheet = useOpenSheet();
  return (
    <Container testID="note" onPress={() => openSheet(formSheet)}>
      <IconBadge icon={KIND_ICONS[note.kind]} color={getDiscipline(note.disciplineId).group} />
      <Fill>
        <Text variant="caption" color="muted">
          {t(`records.kinds.${note.kind}`)}
        </Text>
        {children}
      </Fill>
    </Container>
  );
}

export function SetupRow({ setup }: { setup: Setup }) {
  return (
    <NoteRow note={setup} formSheet={<SetupFormSheet setup={setup} />}>
      <Text variant="title">{setup.value}</Text>
      {setup.notes ? <Text color="muted">{setup.notes}</Text> : null}
    </NoteRow>
  );
}

export function CueRow({ cue }: { cue: TechniqueCue }) {
  return (
    <NoteRow note={cue} formSheet={<CueFormSheet cue={cue} />}>
      <Text weight="semiBold">{cue.text}</Text>
    </NoteRow>
  );
}
