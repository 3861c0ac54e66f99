import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { ColorName } from '@/constants/app-theme';
import type { IconName } from '@/constants/icons';
import { useTheme } from '@/context/theme-context';

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
