import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { REFERENCE_AGES } from '../../domain/reference/referenceGroup';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/formatText';
import { ChipGroup } from '../common/ChipGroup';
import { Inset } from '../common/Layout';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { formatGroupName } from './formatReference';
import { useReferenceGroup } from './ReferenceGroupProvider';
import { SexControl } from './SexControl';

function AgeGroupChips() {
  const { group, setGroup } = useReferenceGroup();
  const { sex } = group;
  // Mounting on focus scrolls to an age group that was selected on another tab.
  if (!useIsFocused()) return null;

  return (
    <ChipGroup
      label={t('reference.ageGroup')}
      options={REFERENCE_AGES.map((age) => ({
        value: age,
        label: formatGroupName({ sex, age }),
        testID: `reference-age-${age}`,
      }))}
      value={group.age}
      onChange={(age) => setGroup({ sex, age })}
    />
  );
}

/** A screen whose `children` scroll below the sex and age group controls. */
export function SpecificationScreen({ title, children }: { title: string; children: ReactNode }) {
  const { group, isOwnGroup } = useReferenceGroup();

  const subtitle = joinDetails(
    t(`events.sexes.${group.sex}`),
    formatGroupName(group),
    isOwnGroup && t('reference.ownGroup'),
  );

  return (
    <Screen title={title} subtitle={subtitle} isScrollable={false}>
      <Inset $gap="xs">
        <SexControl />
        <AgeGroupChips />
      </Inset>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
