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

/** A name on the left and its value on the right. */
export function Fact({ label, value }) {
  return (
    <Row spread gap="lg" style={styles.fact}>
      <Text tone="muted" style={styles.name}>
        {label}
      </Text>
      <Text variant="strong" grow style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  alone: { minHeight: 28 },
  // An action's touch target is taller than the heading, and shouldn't push the content away.
  withAction: { marginVertical: -8 },
  fact: { alignItems: 'flex-start' },
  name: { maxWidth: '60%' },
  value: { textAlign: 'right' },
});
