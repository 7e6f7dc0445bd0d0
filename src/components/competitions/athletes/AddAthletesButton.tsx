import type { AthleteDetails } from '../../../domain/competition/types';
import { useCloseSheet } from '../../../hooks/useSheet';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { useAthleteActions } from './useAthleteActions';

type AddAthletesButtonProps = { competitionId: string; athletes: AthleteDetails[] };

/** Adds `athletes` and closes the sheet that contains the button. */
export function AddAthletesButton({ competitionId, athletes }: AddAthletesButtonProps) {
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const { addAthletes } = useAthleteActions(competitionId);
  const count = athletes.length;

  function submitAthletes() {
    if (!addAthletes(athletes)) return;
    closeSheet();
    showToast({ message: t('competitions.athletes.addedCount', { count }) });
  }

  return (
    <Button
      testID="athletes-submit"
      label={t('competitions.athletes.addCount', { count })}
      disabled={count === 0}
      onPress={submitAthletes}
    />
  );
}
