/** The symbologies that the scanner reads, by their expo-camera names. `itf14` is any ITF code. */
export const CODE_FORMATS = [
  'qr',
  'datamatrix',
  'aztec',
  'pdf417',
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'code39',
  'code93',
  'code128',
  'itf14',
  'codabar',
] as const;

export type CodeFormat = (typeof CODE_FORMATS)[number];

export interface ScannedCode {
  format: CodeFormat;
  content: string;
}

export interface WifiNetwork {
  ssid: string;
  /** Empty for an open network. */
  password: string;
  security: 'wpa' | 'wpa3' | 'wep' | 'enterprise' | 'none';
  isHidden: boolean;
}

export interface ContactEntry {
  value: string;
  label: 'mobile' | 'work' | 'home' | 'fax' | null;
}

/** A field that the code does not have is empty. */
export interface ContactCard {
  name: string;
  organization: string;
  jobTitle: string;
  phones: ContactEntry[];
  emails: ContactEntry[];
  addresses: ContactEntry[];
  websites: ContactEntry[];
  note: string;
}
