import { useLiveRegion } from '@/hooks/useLiveRegion';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  const liveRegionProps = useLiveRegion(error, { announcesOnMount: true });
  if (!error) return hint ? <Text variant="secondary">{hint}</Text> : null;

  return (
    <Row accessible role="alert" {...liveRegionProps} gap="xs" align="flex-start">
      <Icon name="alert-circle" tone="red" size={18} />
      <Text variant="secondary" tone="red">
        {error}
      </Text>
    </Row>
  );
}
