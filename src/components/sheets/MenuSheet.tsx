import compact from 'lodash/compact';
import { useCloseSheet } from '../../hooks/useSheet';
import { IconBadge } from '../common/Badge';
import type { IconName } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { Sheet } from './Sheet';

export type MenuItem = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  onPress: () => void;
  testID?: string;
};

type MenuSheetProps = {
  title: string;
  subtitle?: string;
  /** Falsy elements are omitted, so an item can be conditional. */
  items: (MenuItem | false | null | undefined)[];
};

/** A list of actions. Pressing one closes the sheet. */
export function MenuSheet({ title, subtitle, items }: MenuSheetProps) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <ListCard>
        {compact(items).map(({ icon, isDestructive, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            titleColor={isDestructive ? 'negative' : 'text'}
            leading={<IconBadge icon={icon} color={isDestructive ? 'negative' : 'accentText'} />}
            trailing={null}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
