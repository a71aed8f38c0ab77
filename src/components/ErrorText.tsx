import { useContext, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { ScrollIntoViewContext } from './FormScrollView';
import { Text } from './Text';

/** A field's error. It is announced, and scrolled into view. */
export function ErrorText({ message }: { message: string }): ReactElement {
  const viewRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useAnnouncement(message);
  return (
    <View ref={viewRef} onLayout={() => scrollIntoView(viewRef.current)}>
      <Text role="alert" classes="text-danger">
        {message}
      </Text>
    </View>
  );
}
