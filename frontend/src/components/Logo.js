import { Circle, Path, Svg } from 'react-native-svg';
import logo from '../constants/logo.json';
import { useTheme } from '../hooks/useTheme';

/** A pin inside distance rings, for a teal ground. */
export function Logo({ size }) {
  const { onBrand } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {logo.rings.map((ring) => (
        <Circle
          key={ring.r}
          cx={50}
          cy={50}
          fill="none"
          stroke={onBrand}
          strokeWidth={2.5}
          {...ring}
        />
      ))}
      <Path d={logo.pin} fill={onBrand} />
    </Svg>
  );
}
