import * as fc from 'fast-check';

import { getOpenableUri, getPayloadTitle } from './describe-payload.ts';
import { removeOtpSecrets } from './formats/otp.ts';
import { parsePayload } from './parse-payload.ts';

const OTP_URI = 'otpauth://totp/Example:test?secret=JBSWY3DPEHPK3PXP&issuer=Example';

function buildVcard(...lines: string[]): string {
  return ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');
}

describe('a Wi-Fi payload', () => {
  it('unescapes the delimiters in the network name and password', () => {
    expect(parsePayload(String.raw`WIFI:T:WPA;S:Cafe\;Doha;P:a\:b\,c\\d1234;;`)).toMatchObject({
      kind: 'wifi',
      ssid: 'Cafe;Doha',
      password: String.raw`a:b,c\d1234`,
    });
  });

  it('needs no terminator', () => {
    expect(parsePayload('WIFI:T:WPA;S:home;P:secret12;H:0')).toEqual({
      kind: 'wifi',
      ssid: 'home',
      password: 'secret12',
      security: 'wpa',
      isHidden: false,
    });
  });

  it.each([
    ['any field order and letter case', 'wifi:p:secret12;s:home;h:TRUE;;', { isHidden: true }],
    ['quoted values', 'WIFI:S:"CAFE";T:WPA;P:"12345678";;', { ssid: 'CAFE', password: '12345678' }],
    ['an unescaped backslash', String.raw`WIFI:S:a;P:pass\word;;`, { password: 'pass\\word' }],
    ['an unescaped semicolon', 'WIFI:S:a;P:pass;word;T:WPA;;', { password: 'pass;word' }],
    ['unescaped colons', 'WIFI:S:Cafe:5G;P:12:34:56;;', { ssid: 'Cafe:5G', password: '12:34:56' }],
    ['text after the terminator', 'WIFI:S:a;P:secret12;;Welcome', { password: 'secret12' }],
    ['an empty quoted password', 'WIFI:S:a;P:"";;', { security: 'none' }],
    ['spaces around a value', 'WIFI:S: a ;P: secret12 ;;', { ssid: ' a ', password: ' secret12 ' }],
    ['an open network', 'WIFI:T:nopass;S:a;P:;;', { security: 'none' }],
    ['WPA3', 'WIFI:T:SAE;S:a;P:secret12;;', { security: 'wpa3' }],
    ['an enterprise network', 'WIFI:T:WPA2-EAP;S:a;I:b;P:c;;', { security: 'enterprise' }],
  ])('accepts %s', (_description, text, expectedFields) => {
    expect(parsePayload(text)).toMatchObject({ kind: 'wifi', ...expectedFields });
  });
});

describe('a contact payload', () => {
  it('reads the name, phone and email of a MECARD', () => {
    const text = 'MECARD:N:Test Office;TEL:+97400000000;EMAIL:a@example.com;;';

    expect(parsePayload(text)).toMatchObject({
      kind: 'contact',
      name: 'Test Office',
      phones: [{ value: '+97400000000' }],
      emails: [{ value: 'a@example.com' }],
    });
  });

  it('reads the label of each vCard phone number', () => {
    const text = buildVcard('TEL;TYPE=work:+97400000001', 'TEL;TYPE=cell:+97400000002');

    expect(parsePayload(text)).toMatchObject({
      phones: [
        { value: '+97400000001', label: 'work' },
        { value: '+97400000002', label: 'mobile' },
      ],
    });
  });

  it('reads a grouped vCard 4.0 phone URI', () => {
    const text = buildVcard('item1.TEL;VALUE=uri;TYPE="voice,home":tel:+974-0000');

    expect(parsePayload(text)).toMatchObject({ phones: [{ value: '+974-0000', label: 'home' }] });
  });

  it.each([
    [
      'quoted-printable UTF-8 with a soft line break',
      buildVcard(
        'VERSION:2.1',
        'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=D9=85=D9=83=',
        '=D8=AA=D8=A8',
      ),
      'مكتب',
    ],
    [
      'quoted-printable Windows-1256',
      buildVcard('FN;CHARSET=windows-1256;QUOTED-PRINTABLE:=E3=DF=CA=C8'),
      'مكتب',
    ],
    ['a quoted charset', buildVcard('FN;CHARSET="windows-1256";QUOTED-PRINTABLE:=E3'), 'م'],
    ['a folded line', buildVcard('FN:Test Off', ' ice'), 'Test Office'],
    ['a structured name', buildVcard('N:Office;Test;;The;'), 'The Test Office'],
    ['a MECARD name with the family name first', 'MECARD:N:Office,Test;;', 'Test Office'],
  ])('reads %s', (_description, text, expectedName) => {
    expect(parsePayload(text)).toMatchObject({ kind: 'contact', name: expectedName });
  });
});

describe('a link payload', () => {
  it.each([
    ['https://example.com/menu', 'example.com', null],
    ['HTTPS://EXAMPLE.COM/MENU', 'example.com', null],
    ['www.example.com/menu', 'www.example.com', null],
    ['example.com/@some.user', 'example.com', null],
    ['URL:https://example.com', 'example.com', null],
    ['MEBKM:TITLE:Menu;URL:https\\://example.com;;', 'example.com', null],
    ['http://example.com', 'example.com', 'unencrypted'],
    ['https://bank.example@evil.example/login', 'evil.example', 'credentials'],
    ['https://evil.example\\@bank.example', 'evil.example', null],
    ['https://b\u0430nk.example', 'xn--bnk-6cd.example', 'internationalHost'],
  ])('gives %s the host %s and the warning %s', (text, host, warning) => {
    expect(parsePayload(text)).toMatchObject({ kind: 'url', host, warning });
  });

  it('is titled with its real host when a login name imitates another', () => {
    const payload = parsePayload('https://bank.example@evil.example/login');

    expect(getPayloadTitle(payload).text).toBe('evil.example');
  });
});

describe('parsePayload', () => {
  it.each([
    ['tel:+974%200000%200001', { kind: 'phone', phoneNumber: '+974 0000 0001' }],
    ['+974 0000 0001', { kind: 'phone', phoneNumber: '+974 0000 0001' }],
    ['a@example.com', { kind: 'email', address: 'a@example.com' }],
    ['mailto:a+b@example.com?Subject=1+1', { address: 'a+b@example.com', subject: '1+1' }],
    ['mailto://a@example.com', { kind: 'email', address: 'a@example.com' }],
    ['mailto:a@example.com?subject=خصم%2050%', { subject: 'خصم 50%' }],
    ['tel:+974–0000', { kind: 'phone', phoneNumber: '+974-0000' }],
    ['MATMSG:TO:a@example.com;SUB:Hi;BODY:x\\;y;;', { kind: 'email', subject: 'Hi', body: 'x;y' }],
    ['SMSTO:00000:At 8:30?', { kind: 'sms', phoneNumber: '00000', body: 'At 8:30?' }],
    ['sms:00000?body=PARK%201', { kind: 'sms', phoneNumber: '00000', body: 'PARK 1' }],
    ['sms:00000&body=PARK', { kind: 'sms', phoneNumber: '00000', body: 'PARK' }],
    ['sms:00000;body=PARK', { kind: 'sms', phoneNumber: '00000', body: 'PARK' }],
    ['sms:00000;?&body=PARK', { kind: 'sms', phoneNumber: '00000', body: 'PARK' }],
    ['smsto:00000?body=PARK', { kind: 'sms', phoneNumber: '00000', body: 'PARK' }],
    ['sms:00000:PARK', { kind: 'sms', phoneNumber: '00000', body: 'PARK' }],
    ['geo:25.28,-51.5,10;u=35', { coordinates: { lat: 25.28, lon: -51.5 }, label: '' }],
    ['geo:0,0?q=25.28,51.5(Souq)', { coordinates: { lat: 25.28, lon: 51.5 }, label: 'Souq' }],
    ['geo:51.48,-5.0E-4', { coordinates: { lat: 51.48, lon: -0.0005 } }],
    ['geo:0,0?q=Souq+Waqif', { coordinates: null, label: 'Souq Waqif' }],
    [OTP_URI, { kind: 'otp', issuer: 'Example', account: 'test' }],
  ])('reads %s', (text, expectedFields) => {
    expect(parsePayload(text)).toMatchObject(expectedFields);
  });

  it.each([
    ['\u200fhttps://example.com/a\u200e\n', { kind: 'url', url: 'https://example.com/a' }],
    ['\u202a+974 0000 0001\u202c', { kind: 'phone', phoneNumber: '+974 0000 0001' }],
    ['\ufeffWIFI:S:home;;', { kind: 'wifi', ssid: 'home' }],
  ])('ignores the invisible marks around %j', (text, expectedFields) => {
    expect(parsePayload(text)).toMatchObject(expectedFields);
  });

  it('reads the digits of a retail barcode as a product code', () => {
    expect(parsePayload('6291234567894', 'ean13')).toEqual({
      kind: 'product',
      productCode: '6291234567894',
    });
  });

  it.each([
    '00020101021226230011com.example010412345204581253036345406585.505802QA5909TEST CAFE6004DOHA6304002D',
    'AQjZhdiq2KzYsQIPMzAwMDAwMDAwMDAwMDAzAxQyMDI3LTAxLTEwVDEwOjAwOjAwWgQGMTE1LjAwBQUxNS4wMA==',
    '00000001',
    'javascript:alert(1)',
    'intent://scan/#Intent;scheme=zxing;end',
    'file:///data/data',
    'reminders-toolbox://reminder/new',
    'https://example.com and more',
    'WIFI:T:WPA;P:secret12;;',
    'Tel: 0000 0001 after 4 pm',
    'tel:(',
    'notes.txt',
    'geo:91,0',
    'geo:25,28,51,53',
    'BEGIN:VCARD\nFN;CHARSET=X-UNKNOWN;QUOTED-PRINTABLE:=E3\nEND:VCARD',
    'BEGIN:VCARD\nEND:VCARD',
    '  indented\n',
  ])('leaves %s as unchanged text', (text) => {
    expect(parsePayload(text)).toEqual({ kind: 'text', text });
  });
});

describe('getOpenableUri', () => {
  it.each([
    ['HTTPS://EXAMPLE.COM/A', 'https://example.com/A'],
    ['https://evil.example\\@bank.example', 'https://evil.example/@bank.example'],
    ['tel:*100%23', 'tel:*100%23'],
    ['SMSTO:+974 0000:a&b', 'sms:+9740000?body=a%26b'],
    ['mailto:a@example.com?bcc=b@example.com&body=Hi', 'mailto:a@example.com?body=Hi'],
    ['geo:25.28,51.5', 'geo:25.28,51.5?q=25.28,51.5'],
    [OTP_URI, OTP_URI],
    ['otpauth-migration://offline?data=CjEK', null],
  ])('turns %s into %s', (text, expectedUri) => {
    expect(getOpenableUri(parsePayload(text))).toBe(expectedUri);
  });

  it('returns only an allowed scheme, whatever was scanned', () => {
    const prefixes = [
      '',
      'https://',
      'tel:',
      'mailto:a@example.com?',
      'sms:1',
      'geo:1,1?q=',
      'otpauth:',
      'intent:',
      'WIFI:S:',
      'MECARD:N:',
      'MEBKM:URL:',
      'BEGIN:VCARD\nFN',
    ];
    const property = fc.property(fc.constantFrom(...prefixes), fc.string(), (prefix, suffix) => {
      const uri = getOpenableUri(parsePayload(prefix + suffix));

      expect(uri ?? 'none').toMatch(/^((https?|tel|mailto|sms|geo|otpauth):|none$)/);
    });

    fc.assert(property, { seed: 6, numRuns: 1000 });
  });
});

describe('removeOtpSecrets', () => {
  it.each([
    [OTP_URI, 'otpauth://totp/Example:test?issuer=Example'],
    ['OTPAUTH://totp/a?digits=8&SECRET=JBSW', 'OTPAUTH://totp/a?digits=8'],
    ['otpauth://totp/My Bank:a b?secret=JBSW Y3DP', 'otpauth://totp/My Bank:a b'],
    ['otpauth://totp/a?issuer=B&amp;secret=JBSW', 'otpauth://totp/a?issuer=B'],
    ['otpauth-migration://offline?data=CjEK', 'otpauth-migration://offline'],
    ['Key:\notpauth://totp/a?secret=JBSW\nThanks', 'Key:\notpauth://totp/a\nThanks'],
    ['https://example.com/?secret=santa', 'https://example.com/?secret=santa'],
  ])('turns %s into %s', (content, expectedContent) => {
    expect(removeOtpSecrets(content)).toBe(expectedContent);
  });
});
