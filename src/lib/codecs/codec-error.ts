export class CodecError extends Error {
  /** The name of the valid feature that the codec lacks, or null when the data is corrupt. */
  readonly unsupportedFeature: string | null;

  constructor(message: string, options: { unsupportedFeature?: string; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.name = 'CodecError';
    this.unsupportedFeature = options.unsupportedFeature ?? null;
  }
}
