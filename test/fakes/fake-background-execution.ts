export function createFakeBackgroundExecution() {
  const onAirChanges: boolean[] = [];
  return { onAirChanges, setOnAir: (isOnAir: boolean) => void onAirChanges.push(isOnAir) };
}
