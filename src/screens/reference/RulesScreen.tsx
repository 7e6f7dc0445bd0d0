import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { VirtualList } from '../../components/common/VirtualList';
import { RuleRow } from '../../components/reference/RuleRow';
import { ruleEdition, ruleSections } from '../../data/reference';
import { t } from '../../i18n';

const sections = ruleSections.map(({ title, rules }) => ({ key: title, title, data: rules }));

export function RulesScreen() {
  return (
    <Screen title={t('reference.rules.title')} isScrollable={false}>
      <VirtualList
        header={<Notice message={t('reference.rules.edition', { ruleEdition })} />}
        sections={sections}
        renderRow={(rule) => <RuleRow rule={rule} />}
      />
    </Screen>
  );
}
