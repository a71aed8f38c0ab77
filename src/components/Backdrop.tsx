import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Fills its parent and takes every touch. Screen readers and keyboard focus skip it. */
export function Backdrop({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Pressable
      accessible={false}
      focusable={false}
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}
