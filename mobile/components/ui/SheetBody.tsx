import { SPACING } from '@sidehill/core/theme';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, TextInput, View } from 'react-native';

/** Keeps a field's label in view above it. */
const FIELD_SCROLL_MARGIN = SPACING.xl;

interface SheetBodyProps {
  isHidden: boolean;
  children: ReactNode;
}

/** A sheet's scrolling part. It keeps the focused field in view when the keyboard shrinks it. */
export function SheetBody({ isHidden, children }: SheetBodyProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedField(): void {
    if (!contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - FIELD_SCROLL_MARGIN, animated: false }),
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedField}
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      style={isHidden && styles.hidden}
    >
      <View ref={contentRef} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  content: { gap: SPACING.md, paddingVertical: SPACING.xs, paddingHorizontal: SPACING.sheet },
});
