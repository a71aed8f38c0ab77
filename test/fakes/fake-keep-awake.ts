export function createFakeKeepAwake() {
  let holderCount = 0;
  return {
    isScreenKeptOn: () => holderCount > 0,
    acquire() {
      holderCount += 1;
      return () => void (holderCount -= 1);
    },
  };
}
