import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Fill, Inset } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { EventOrderSection } from '../../components/reference/EventOrderSection';
import { useReferenceGroup } from '../../components/reference/ReferenceGroupProvider';
import { SexControl } from '../../components/reference/SexControl';
import { listMainEvents } from '../../data/reference';
import { spacing } from '../../theme/tokens';

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});

export function EventOrderScreen() {
  const { t } = useTranslation();
  const { sex } = useReferenceGroup().group;
  return (
    <Screen title={t('reference.order.title')} isScrollable={false}>
      <Fill $gap="sm">
        <Inset>
          <SexControl />
        </Inset>
        <FlatList
          key={sex}
          data={listMainEvents(sex)}
          renderItem={({ item }) => <EventOrderSection event={item} />}
          initialNumToRender={3}
          contentContainerStyle={styles.content}
        />
      </Fill>
    </Screen>
  );
}
