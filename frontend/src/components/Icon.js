import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../hooks/useTheme';

/** Decoration only: the control around it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'text', color }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
});
