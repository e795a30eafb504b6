import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOK } from '../constants/categories';
import { useServices } from '../hooks/useServices';
import { useToken } from '../hooks/useSession';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const NAME_TINTS = ['teal', 'indigo', 'gold', 'blue', 'green', 'red', 'purple'];

/** An upload, or a local draft. `thumb` loads the small size; `isPrivate` sends the token. */
export function Picture({ url, thumb, isPrivate, label = '', ...rest }) {
  const { server } = useServices();
  const token = useToken();
  const source = useMemo(() => {
    if (!url.startsWith('/media/')) return { uri: url };
    return {
      uri: `${server.url}${url}${thumb ? '?size=thumb' : ''}`,
      ...(isPrivate && { headers: { Authorization: `Bearer ${token}` } }),
    };
  }, [server, url, thumb, isPrivate, token]);
  return (
    <Image
      source={source}
      alt={label}
      accessibilityLabel={label}
      contentFit="cover"
      cachePolicy={isPrivate ? 'memory' : 'disk'}
      {...rest}
    />
  );
}

/** A tinted rounded square with an icon or children, under the picture at `url` once that loads. */
export function Tile({ icon, tint, size, url, isPrivate, children }) {
  const { ground, ink } = useTheme().tints[tint];
  const shape = { width: size, height: size, borderRadius: Math.min(size * 0.32, 20) };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: ground }]}>
      {children ?? <Icon name={icon} size={Math.round(size * 0.44)} color={ink} />}
      {Boolean(url) && (
        <Picture thumb url={url} isPrivate={isPrivate} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** A product's photo, or its category's icon. */
export function CategoryTile({ category, size = 56, ...picture }) {
  return <Tile {...CATEGORY_LOOK[category]} size={size} {...picture} />;
}

/** A logo, or the first letter of a name. */
export function Avatar({ name, url, size = 48 }) {
  const letters = [...name];
  const tint =
    NAME_TINTS[letters.reduce((sum, letter) => sum + letter.codePointAt(0), 0) % NAME_TINTS.length];
  const look = { color: useTheme().tints[tint].ink, fontSize: size * 0.4, lineHeight: size * 0.6 };
  return (
    <Tile tint={tint} size={size} url={url}>
      <Text variant="heading" allowFontScaling={false} style={look}>
        {letters[0]?.toUpperCase()}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
