import { Card, Icon, type IconName, Row, Stack, Text } from './ui';

/** A card of short statements, each after its icon. */
export function IconList({ items }: { items: { icon: IconName; text: string }[] }) {
  return (
    <Card>
      <Stack gap="md">
        {items.map(({ icon, text }) => (
          <Row key={text} gap="md">
            <Icon name={icon} />
            <Text variant="secondary" color="text">
              {text}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
