import type { ReactNode } from 'react';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';

type RadioRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  /** Disables the row, and replaces `subtitle`. */
  disabledReason?: string;
  onPress: () => void;
  testID?: string;
};

export function RadioRow({ isSelected, disabledReason, onPress, ...rowProps }: RadioRowProps) {
  if (disabledReason) {
    return (
      <ListRow
        {...rowProps}
        titleColor="muted"
        subtitle={disabledReason}
        subtitleLineCount={0}
        trailing={<Icon name="ban-outline" size={24} color="muted" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      subtitleLineCount={0}
      onPress={onPress}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accentText' : 'muted'}
        />
      }
    />
  );
}
