/** Android's notification categories, each of which the user can turn off alone. */
export interface NotificationChannels {
  listBlockedIds(): Promise<string[]>;
  openSettings(channelId: string): Promise<void>;
}
