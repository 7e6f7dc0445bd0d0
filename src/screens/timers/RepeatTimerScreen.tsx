import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';

export function RepeatTimerScreen() {
  const { t } = useTranslation();
  return <Screen title={t('timers.repeat.title')}>{null}</Screen>;
}
