import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { radius, space } from '../../constants/theme';
import { makeStyles } from '../../hooks/useTheme';

/** The search bar around its text. It ends in the camera, or in a cross when given `onClear`. */
export function SearchPill({ onClear, grow, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row grow={grow} style={useStyles().pill}>
      <Icon name="search-outline" size={18} tone="muted" />
      {children}
      {onClear ? (
        <IconButton
          icon="close-circle"
          size={20}
          tone="muted"
          label={t('browse.clearSearch')}
          onPress={onClear}
        />
      ) : (
        <IconButton
          icon="camera-outline"
          label={t('browse.photoSearch')}
          onPress={() => navigation.navigate('PhotoSearch')}
        />
      )}
    </Row>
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
