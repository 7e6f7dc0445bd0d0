import type { ReactNode } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Stack $gap="sm">
      <Text variant="label" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
