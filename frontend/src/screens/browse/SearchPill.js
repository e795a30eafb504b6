import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** The frame and icon of a search bar, around its text and trailing button. */
export function SearchPill({ grow, children }) {
  return (
    <Row grow={grow} style={useStyles().pill}>
      <Icon name="search-outline" size={18} tone="muted" />
      {children}
    </Row>
  );
}

export function PhotoSearchButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="camera-outline"
      label={t('browse.photoSearch')}
      onPress={() => navigation.navigate('PhotoSearch')}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
