import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from '../keep-awake';

/** The library has one flag, so the first release would end every hold. */
const holders = new Set<symbol>();

export const deviceKeepAwake: KeepAwake = {
  acquire() {
    const holder = Symbol('holder');
    holders.add(holder);
    activateKeepAwake();
    return () => {
      holders.delete(holder);
      if (holders.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
