import type { ScannedCode } from '../../../src/lib/codes';

const CONTACT_LINES = [
  'BEGIN:VCARD',
  'VERSION:3.0',
  'FN:مكتب الاستقبال',
  'ORG:Example Trading',
  'TEL;TYPE=cell:+974 0000 0001',
  'TEL;TYPE=work:+974 0000 0002',
  'EMAIL:office@example.com',
  'END:VCARD',
];

const toQrCode = (content: string): ScannedCode => ({ format: 'qr', content });

/** The codes that the preview can hold in front of its camera or pick as photos. */
export const SAMPLE_SCANS = {
  link: toQrCode('https://example.com/souq-waqif/menu'),
  wifi: toQrCode('WIFI:T:WPA;S:Majlis-Guest;P:ahlan2027;;'),
  contact: toQrCode(CONTACT_LINES.join('\r\n')),
  phone: toQrCode('tel:+974 0000 0001'),
  email: toQrCode('mailto:bookings@example.com?subject=Table%20for%20four&body=Friday%20at%208'),
  sms: toQrCode('SMSTO:00000:PARK 4821'),
  location: toQrCode('geo:24.8575,51.5136?q=24.8575,51.5136(Sealine%20camp)'),
  product: { format: 'ean13', content: '6291234567894' },
  text: toQrCode('مرحبًا بكم في الدوحة\nWelcome to Doha'),
  authenticator: toQrCode('otpauth://totp/Example:test?secret=JBSWY3DPEHPK3PXP&issuer=Example'),
  deceptiveLink: toQrCode('https://my-bank.example@login.example.net/verify'),
} satisfies Record<string, ScannedCode>;
