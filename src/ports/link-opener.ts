export interface LinkOpener {
  /** Hands `uri` to the app that handles it. Rejects when there is none. */
  openUri(uri: string): Promise<void>;
}
