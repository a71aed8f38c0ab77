import { createContext, useRef, type ReactElement } from 'react';
import { ScrollView, View, type HostInstance, type ScrollViewProps } from 'react-native';

/** Leaves room for a field's label, or for the field above an error message. */
const MARGIN_ABOVE = 88;
const MARGIN_BELOW = 16;

/** Scrolls the enclosing `FormScrollView`, if there is one, until `view` is visible. */
export const ScrollIntoViewContext = createContext<(view: HostInstance | null) => void>(
  () => undefined,
);

type FormScrollViewProps = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'>;

/** Keeps the focused field visible when the keyboard shrinks it, which UIKit does not do. */
export function FormScrollView({
  style,
  contentContainerStyle,
  children,
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInput = useRef<HostInstance | null>(null);
  const viewport = useRef({ offset: 0, height: 0 }).current;

  function scrollIntoView(view: HostInstance | null): void {
    if (!view || !contentRef.current) {
      return;
    }
    view.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const minOffset = top + height + MARGIN_BELOW - viewport.height;
      const offset = Math.max(0, minOffset, Math.min(viewport.offset, top - MARGIN_ABOVE));
      scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (viewport.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewport.height = nativeEvent.layout.height;
        scrollIntoView(focusedInput.current);
      }}
      style={style}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={({ target }) => void (focusedInput.current = target as HostInstance)}
        onBlur={() => void (focusedInput.current = null)}
        style={contentContainerStyle}
      >
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}
