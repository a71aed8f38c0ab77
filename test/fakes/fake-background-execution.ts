export function createFakeBackgroundExecution() {
  const onAirChanges: boolean[] = [];
  let notificationRequestCount = 0;
  return {
    onAirChanges,
    getNotificationRequestCount: () => notificationRequestCount,
    requestOnAirNotification: async () => void notificationRequestCount++,
    setOnAir: (isOnAir: boolean) => void onAirChanges.push(isOnAir),
  };
}
