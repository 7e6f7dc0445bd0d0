import type { ReactNode } from 'react';
import styled, { css } from 'styled-components/native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ListRowProps = TouchableProps & {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** The line limit of `subtitle`; 0 is unlimited. */
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`; pass null for nothing. */
  trailing?: ReactNode;
};

const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: 56px;
  padding: ${spacing.md}px 0;
`;

const StaticRow = styled.View`
  ${rowStyle}
`;

const TouchableRow = styled(Touchable)`
  ${rowStyle}
`;

export function ListRow({
  title,
  subtitle,
  titleColor,
  subtitleLineCount = 2,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Fill>
        <Text weight="bold" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {trailing}
    </>
  );

  if (!touchableProps.onPress) {
    return <StaticRow testID={touchableProps.testID}>{content}</StaticRow>;
  }
  return (
    <TouchableRow {...touchableProps}>
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="muted" />}
    </TouchableRow>
  );
}
