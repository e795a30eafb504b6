import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Divider, Stack } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

/** A card of rows with lines between them. */
export function Menu({ children }) {
  return (
    <Card gap="none" style={styles.menu}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** `end` is drawn on the right, before the arrow of a row that leads somewhere. */
export function MenuRow({ icon, title, detail, end, tone, arrow = true, ...rest }) {
  const Surface = rest.onPress ? Tap : View;
  return (
    <Surface style={styles.row} {...rest}>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      <Stack gap="none" grow>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Stack>
      {end}
      {rest.onPress && arrow && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm + 2,
  },
});
