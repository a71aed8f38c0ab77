import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

/** The `action` of a `Notice`, aligned with its edge. */
export function NoticeButton(
  props: Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'>,
): ReactElement {
  return <Button {...props} variant="link" classes="-mr-3 shrink-0 px-3" />;
}
