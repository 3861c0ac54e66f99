import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';

type RevealField = (field: View | null) => void;

type Props = {
  /** Drawn over the top of the scrolling content. */
  overlay?: ReactNode;
  onScrollOffsetChange?: (offset: number) => void;
  children: ReactNode;
};

/** Room above a revealed field for the compact result bar, and below it for its message. */
const TOP_CLEARANCE = 68;
const BOTTOM_CLEARANCE = SPACING.xxl;

const RevealFieldContext = createContext<RevealField>(() => undefined);

/** Returns the function with which a field scrolls itself into view, or passes null when it loses focus. */
export function useRevealField(): RevealField {
  return use(RevealFieldContext);
}

/** A scrolling form that keeps the focused field above the keypad or the system keyboard. */
export function FormScrollView({ overlay, onScrollOffsetChange, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const viewportRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const focusedFieldRef = useRef<View>(null);

  const revealField = useCallback<RevealField>((field) => {
    focusedFieldRef.current = field;
    field?.measureInWindow((_x, fieldTop, _width, fieldHeight) => {
      viewportRef.current?.measureInWindow((_viewportX, viewportTop, _viewportWidth, viewportHeight) => {
        const overflowBelow = fieldTop + fieldHeight + BOTTOM_CLEARANCE - (viewportTop + viewportHeight);
        const spaceAbove = fieldTop - viewportTop - TOP_CLEARANCE;
        const distance = Math.min(Math.max(overflowBelow, 0), spaceAbove);
        if (distance !== 0) scrollViewRef.current?.scrollTo({ y: Math.max(0, offsetRef.current + distance) });
      });
    });
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
      <View ref={viewportRef} style={styles.fill} onLayout={() => revealField(focusedFieldRef.current)}>
        <ScrollContent
          ref={scrollViewRef}
          keyboardShouldPersistTaps="always"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            offsetRef.current = nativeEvent.contentOffset.y;
            onScrollOffsetChange?.(nativeEvent.contentOffset.y);
          }}
        >
          <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
        </ScrollContent>
        {overlay}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
