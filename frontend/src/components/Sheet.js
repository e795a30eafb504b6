import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space } from '../constants/theme';
import { makeStyles } from '../hooks/useTheme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A panel over the foot of the screen, open while it is mounted. A `tall` one holds its own list. */
export function Sheet({ title, onClose, tall, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom }]}>
          <Row spread style={styles.top}>
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? (
            <View style={[styles.content, styles.tall]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <Stack style={styles.content}>{footer}</Stack>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
    // In the dark, the scrim alone leaves no edge.
    boxShadow: `0 -1px 0 ${colors.line}`,
  },
  tall: { flex: 1 },
  top: { paddingTop: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  content: {
    gap: space.md,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
}));
