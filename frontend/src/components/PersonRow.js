import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Card } from './Card';
import { Row, Stack } from './Layout';
import { Avatar } from './Pictures';
import { Text } from './Text';

/** A card for a user or a business. `end` is rendered on the right. */
export function PersonRow({ name, detail, end, children, ...card }) {
  return (
    <Card style={styles.card} {...card}>
      <Row gap="md">
        <Avatar name={name} size={44} />
        <Stack gap="none" grow>
          <Text variant="strong">{name}</Text>
          {Boolean(detail) && (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          )}
        </Stack>
        {end}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md } });
