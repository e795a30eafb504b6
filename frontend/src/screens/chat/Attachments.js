import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Tile } from '../../components/Pictures';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { usePhotoUri } from './usePhotoUri';

function Attachment({ tile, label, busy, removeLabel, onRemove }) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        {tile}
        <Text variant="label" lines={2} grow>
          {label}
        </Text>
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <IconButton icon="close" tone="muted" label={removeLabel} onPress={onRemove} />
        )}
      </Row>
    </Card>
  );
}

export function PhotoAttachment({ draft, busy, onRemove }) {
  const { t } = useTranslation();
  const uri = usePhotoUri(draft);
  return (
    <Attachment
      tile={<Tile isPrivate url={uri} icon="image" tint="grey" size={56} />}
      label={t(busy ? 'chat.photoPreparing' : 'chat.photoReady')}
      busy={busy}
      removeLabel={t('chat.removePhoto')}
      onRemove={onRemove}
    />
  );
}

export function ProductAttachment({ product, onRemove }) {
  const { t } = useTranslation();
  return (
    <Attachment
      tile={<Tile icon="pricetag" tint="teal" size={40} />}
      label={t('chat.aboutProduct', { title: product.title })}
      removeLabel={t('chat.removeProduct')}
      onRemove={onRemove}
    />
  );
}

const styles = StyleSheet.create({ card: { padding: space.sm } });
