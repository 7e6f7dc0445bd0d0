import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';

export function CircuitTimerScreen() {
  const { t } = useTranslation();
  return <Screen title={t('timers.circuit.title')}>{null}</Screen>;
}
