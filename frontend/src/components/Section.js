import { StyleSheet } from 'react-native';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A heading, with an optional `action` beside it, over its content. */
export function Section({ title, action, children, ...rest }) {
  return (
    <Stack gap="sm" {...rest}>
      <Row spread style={action ? styles.withAction : styles.alone}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

/** A name on the left and its value on the right, or beneath when it is too long for that. */
export function Fact({ label, value }) {
  return (
    <Row spread wrap gap="lg" style={styles.fact}>
      <Text tone="muted">{label}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  alone: { minHeight: 28 },
  // An action's touch target is taller than the heading, and shouldn't push the content away.
  withAction: { marginVertical: -8 },
  fact: { rowGap: 0 },
});
