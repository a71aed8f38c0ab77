import type { ComponentType } from 'react';
import type { IconComponent } from '../../../components/Icon';
import type { ShowDocument } from '../../../domain/document/document-schema';
import type { Selection } from '../../../domain/switcher/selection';

/** Something that the control wheel can adjust. `WHEEL_TARGETS` lists them by priority. */
export interface WheelTarget {
  icon: IconComponent;
  /** Returns the name of what the wheel would adjust, or undefined if `selection` has none. */
  findName(document: ShowDocument, selection: Selection): string | undefined;
  /** Renders a `WheelDial`. It is mounted only while `findName` returns a name. */
  Dial: ComponentType;
}
