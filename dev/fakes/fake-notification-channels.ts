export type FakeNotificationChannels = ReturnType<typeof createFakeNotificationChannels>;

export function createFakeNotificationChannels() {
  const blockedIds = new Set<string>();
  /** The channels whose settings page was opened. */
  const openedIds: string[] = [];
  return {
    blockedIds,
    openedIds,
    listBlockedIds: async () => [...blockedIds],
    openSettings: async (channelId: string) => void openedIds.push(channelId),
  };
}
