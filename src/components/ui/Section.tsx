import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Row, Stack } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A count or similar, in grey at the end of the line. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row gap="md" justify="space-between" style={{ paddingHorizontal: spacing.xs }}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {detail ? (
        <Text variant="secondary" tabular>
          {detail}
        </Text>
      ) : null}
      {action}
    </Row>
  );
}

export function Section({ children, ...headerProps }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}
