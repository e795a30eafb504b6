// Memoized, so that a keystroke re-renders only the rows whose town has changed.
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { TextButton } from '../Button';
import { Input } from '../form/TextField';
import { Menu, MenuRow } from '../Menu';
import { Tap } from '../Tap';
import { Text } from '../Text';

const MAX_CHARS = 100;

export const TownInput = memo(function TownInput(props) {
  const { t } = useTranslation();
  return (
    <Input
      label={t('places.towns.search')}
      placeholder={t('places.towns.search')}
      maxLength={MAX_CHARS}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      {...props}
    />
  );
});

export const TownRow = memo(function TownRow({ name, lat, lng, region, onPick }) {
  return (
    <Tap onPress={() => onPick({ name, lat, lng })} style={styles.row}>
      <Text variant="strong">{name}</Text>
      <Text variant="small" tone="muted">
        {region}
      </Text>
    </Tap>
  );
});

export const ShowMoreButton = memo(function ShowMoreButton({ onPress }) {
  const { t } = useTranslation();
  return <TextButton label={t('common.showMore')} onPress={onPress} />;
});

export const DropPinRow = memo(function DropPinRow({ onPress }) {
  const { t } = useTranslation();
  return (
    <Menu>
      <MenuRow
        icon="pin"
        title={t('places.dropPin')}
        detail={t('places.towns.notListed')}
        onPress={onPress}
      />
    </Menu>
  );
});

export const TownsCredit = memo(function TownsCredit() {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="muted" center>
      {t('places.towns.credit')}
    </Text>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: space.sm + 2 } });
