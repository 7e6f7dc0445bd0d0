import { StyleSheet } from 'react-native';
import { Fill, Inset } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { WindowedList } from '../../components/common/WindowedList';
import { EventOrderSection } from '../../components/reference/EventOrderSection';
import { useReferenceGroup } from '../../components/reference/ReferenceGroupProvider';
import { SexControl } from '../../components/reference/SexControl';
import { listMainEvents } from '../../data/reference';
import type { CombinedEvent } from '../../domain/events/types';
import { t } from '../../i18n';
import { spacing } from '../../theme/tokens';

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});

function renderEvent({ item }: { item: CombinedEvent }) {
  return <EventOrderSection event={item} />;
}

export function EventOrderScreen() {
  const { sex } = useReferenceGroup().group;
  return (
    <Screen title={t('reference.order.title')} isScrollable={false}>
      <Fill $gap="sm">
        <Inset>
          <SexControl />
        </Inset>
        <WindowedList
          key={sex}
          data={listMainEvents(sex)}
          renderItem={renderEvent}
          initialNumToRender={3}
          contentContainerStyle={styles.content}
        />
      </Fill>
    </Screen>
  );
}
