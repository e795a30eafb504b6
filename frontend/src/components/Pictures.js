import { Image } from 'expo-image';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_LOOK } from '../constants/categories';
import { useOnline } from '../hooks/useOnline';
import { useServices } from '../hooks/useServices';
import { useToken } from '../hooks/useSession';
import { useSocketEvent } from '../hooks/useSocket';
import { useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const NAME_TINTS = ['teal', 'indigo', 'gold', 'blue', 'green', 'red', 'purple'];

/** Calls `onReconnect` when the device comes back online, or the API becomes reachable again. */
function ReconnectListener({ onReconnect }) {
  const isOnline = useOnline();
  const wasOnline = useRef(isOnline);
  useSocketEvent('connect', onReconnect);
  useEffect(() => {
    if (isOnline && !wasOnline.current) onReconnect();
    wasOnline.current = isOnline;
  }, [isOnline, onReconnect]);
  return null;
}

/**
 * An upload, or a local draft. `thumb` loads the small size, and `isPrivate` sends the token.
 * One that fails to load is requested again when the connection returns.
 */
export function Picture({ url, thumb, isPrivate, label = '', ...rest }) {
  const { server } = useServices();
  const token = useToken();
  const [failedUrl, setFailedUrl] = useState(null);
  const [reloadCount, setReloadCount] = useState(0);
  const source = useMemo(() => {
    if (!url.startsWith('/media/')) return { uri: url };
    return {
      uri: `${server.url}${url}${thumb ? '?size=thumb' : ''}`,
      ...(isPrivate && { headers: { Authorization: `Bearer ${token}` } }),
    };
  }, [server, url, thumb, isPrivate, token]);

  function reload() {
    setFailedUrl(null);
    setReloadCount(reloadCount + 1);
  }

  return (
    <>
      <Image
        key={reloadCount}
        source={source}
        alt={label}
        accessibilityLabel={label}
        contentFit="cover"
        cachePolicy={isPrivate ? 'memory' : 'disk'}
        onError={() => setFailedUrl(url)}
        {...rest}
      />
      {failedUrl === url && <ReconnectListener onReconnect={reload} />}
    </>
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
