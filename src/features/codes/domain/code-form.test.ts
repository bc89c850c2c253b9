import { EMPTY_CODE_FORM, buildFormContent, getTextChanges } from './code-form.ts';
import { createQrCode } from './qr-code.ts';

function buildResult(kind, values) {
  return buildFormContent(kind, { ...EMPTY_CODE_FORM, ...values });
}

describe('buildFormContent', () => {
  it.each([
    ['url', { url: ' https://example.com/a ' }, 'https://example.com/a'],
    ['url', { url: '\u200fexample.com/menu' }, 'https://example.com/menu'],
    ['wifi', { ssid: 'home', password: 'abc;defgh' }, 'WIFI:T:WPA;S:home;P:abc\\;defgh;;'],
    ['wifi', { ssid: 'a', password: 'x', security: 'none' }, 'WIFI:T:nopass;S:a;;'],
    ['phone', { phoneNumber: '+٩٧٤٠٠٠٠٠٠٠٠' }, 'tel:+97400000000'],
    ['phone', { phoneNumber: '\u202a+974 (0000) 00-01\u202c' }, 'tel:+97400000001'],
    [
      'email',
      { emailAddress: 'a@example.com', emailSubject: 'x&y' },
      'mailto:a@example.com?subject=x%26y',
    ],
    ['sms', { smsNumber: '00000', smsBody: 'PARK 1' }, 'SMSTO:00000:PARK 1'],
    ['location', { latitude: '٢٥٫٢٨', longitude: '−51,5' }, 'geo:25.28,-51.5?q=25.28,-51.5'],
    ['location', { latitude: '0.00000001', longitude: '0' }, 'geo:0,0?q=0,0'],
    [
      'contact',
      { contactName: 'Test; Office', contactPhone: '0000' },
      'BEGIN:VCARD\r\nVERSION:3.0\r\nN:;Test\\; Office;;;\r\nFN:Test\\; Office\r\nTEL;TYPE=CELL:0000\r\nEND:VCARD',
    ],
  ])('formats the %s form %j', (kind, values, expectedContent) => {
    expect(buildResult(kind, values).content).toBe(expectedContent);
  });

  it.each([
    ['url', { url: 'example,com' }, { url: 'link' }],
    ['url', { url: 'https://example,com' }, { url: 'link' }],
    ['url', { url: 'ftp://example.com' }, { url: 'link' }],
    ['url', { url: 'name@example.com' }, { url: 'link' }],
    ['wifi', { ssid: ' ', password: 'short' }, { ssid: 'ssidMissing', password: 'wpaPassword' }],
    ['wifi', { ssid: 'ش'.repeat(17), security: 'none' }, { ssid: 'ssidTooLong' }],
    ['wifi', { ssid: 'a', security: 'wep', password: '123456' }, { password: 'wepPassword' }],
    ['contact', { contactEmail: 'a@' }, { contactName: 'name', contactEmail: 'email' }],
    ['phone', { phoneNumber: '974+0000' }, { phoneNumber: 'phone' }],
    ['email', { emailAddress: 'a@example' }, { emailAddress: 'email' }],
    ['sms', { smsBody: 'Hi' }, { smsNumber: 'phone' }],
    ['location', { latitude: '90.1' }, { latitude: 'latitude', longitude: 'longitude' }],
    ['text', { text: ' \n' }, { text: 'text' }],
  ])('names the invalid fields of the %s form %j', (kind, values, expectedErrors) => {
    expect(buildResult(kind, values)).toEqual({ content: null, errors: expectedErrors });
  });
});

describe('getTextChanges', () => {
  it('fills both coordinates from a pasted pair', () => {
    expect(getTextChanges(EMPTY_CODE_FORM, 'latitude', '25.2854, -51.531')).toEqual({
      latitude: '25.2854',
      longitude: '-51.531',
    });
  });

  it('leaves a pair in one field while it is being typed', () => {
    const form = { ...EMPTY_CODE_FORM, latitude: '25.28, 51.' };

    expect(getTextChanges(form, 'latitude', '25.28, 51.5')).toEqual({ latitude: '25.28, 51.5' });
  });

  it('drops half of an emoji and keeps a whole one', () => {
    expect(getTextChanges(EMPTY_CODE_FORM, 'emailBody', '🌙\ud83c')).toEqual({ emailBody: '🌙' });
  });
});

describe('createQrCode', () => {
  it.each([
    ['digits', '1', 7089],
    ['lowercase letters', 'a', 2953],
    ['Arabic letters', 'م', 1476],
  ])('holds as many %s as the largest QR code, and no more', (_name, character, capacity) => {
    expect(createQrCode(character.repeat(capacity))?.size).toBe(177);
    expect(createQrCode(character.repeat(capacity + 1))).toBeNull();
  });
});
