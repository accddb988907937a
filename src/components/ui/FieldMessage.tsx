import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** The line under a field: its error if it has one, otherwise its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }) {
  if (!error) return hint ? <Text variant="secondary">{hint}</Text> : null;

  return (
    <Row accessible role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle" tone="red" size={18} />
      <Text variant="secondary" tone="red">
        {error}
      </Text>
    </Row>
  );
}
