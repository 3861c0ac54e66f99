import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/tokens';
import { useBackPress } from '@/context/services';
import { createStylesHook } from '@/context/theme-context';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useKeyboardHeight } from './use-keyboard-height';

type Props = {
  title: string;
  onClose: () => void;
  /** content: as tall as its scrolling children. full: the whole height; the children bring their own list. */
  size?: 'content' | 'full';
  children: ReactNode;
};

const FULL_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: 220 };

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ title, onClose, size = 'content', children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const sideMargin = Math.max(0, (useWindowDimensions().width - MAX_CONTENT_WIDTH) / 2);
  useBackPress(true, onClose);
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} />
    </View>
  );
  const bottomPadding = {
    paddingBottom: insets.bottom + keyboardHeight + (size === 'full' ? 0 : SPACING.lg),
  };

  return (
    <Overlay>
      <GestureHandlerRootView role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          enablePanDownToClose
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enableDynamicSizing={size === 'content'}
          snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
          topInset={insets.top + SPACING.lg}
          animationConfigs={ANIMATION}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          style={{ marginHorizontal: sideMargin }}
          onClose={onClose}
        >
          {size === 'full' ? (
            <View style={[styles.content, styles.full, bottomPadding]}>
              {header}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="always" showsVerticalScrollIndicator={false}>
              <View style={[styles.content, bottomPadding]}>
                {header}
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors, chartColors }) => ({
  background: { backgroundColor: colors.card, borderRadius: RADIUS.panel },
  handle: { backgroundColor: chartColors.gray, width: 36 },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  full: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1 },
}));
