export interface DeviceLocale {
  /** ISO 639-1 codes, most preferred first. */
  listLanguageCodes(): string[];
  /** ISO 3166-1 alpha-2 code of the device's region setting. */
  getCountryCode(): string;
  uses24HourClock(): boolean;
}
