import isEqual from 'lodash/isEqual';
import { createContext, useMemo, useState, type ReactNode } from 'react';
import { getReferenceAge, type ReferenceGroup } from '../../domain/reference/referenceGroup';
import { useProfile } from '../../hooks/useProfile';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useToday } from '../../hooks/useToday';

type GroupSelection = {
  group: ReferenceGroup;
  /** True if the profile has a date of birth, and `group` is its sex and age group. */
  isOwnGroup: boolean;
  setGroup: (group: ReferenceGroup) => void;
};

const ReferenceGroupContext = createContext<GroupSelection | null>(null);

/** Shares one sex and age group between the reference tabs, initially the profile's. */
export function ReferenceGroupProvider({ children }: { children: ReactNode }) {
  const sex = useProfile((profile) => profile.sex);
  const dateOfBirth = useProfile((profile) => profile.dateOfBirth);
  const age = getReferenceAge(dateOfBirth, useToday());
  const [group, setGroup] = useState({ sex, age });

  const isOwnGroup = dateOfBirth !== null && isEqual(group, { sex, age });
  const selection = useMemo(() => ({ group, isOwnGroup, setGroup }), [group, isOwnGroup, setGroup]);

  return <ReferenceGroupContext value={selection}>{children}</ReferenceGroupContext>;
}

export function useReferenceGroup(): GroupSelection {
  return useRequiredContext(ReferenceGroupContext, 'ReferenceGroupContext');
}
