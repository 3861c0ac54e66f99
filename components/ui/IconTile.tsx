import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { createStylesHook } from '@/context/theme-context';
import { Icon } from './Icon';

/** An icon on a tile that is tinted with the current accent. */
export function IconTile({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={Math.round(size * 0.53)} color="accent" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { backgroundColor: colors.accentTint, alignItems: 'center', justifyContent: 'center' },
}));
