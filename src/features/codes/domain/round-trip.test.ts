import * as fc from 'fast-check';

import { readQrPng } from '../../../../test/builders/zxing-wasm';
import { EMPTY_CODE_FORM, buildFormContent } from './code-form.ts';
import { decodeGrayPng } from './gray-image.ts';
import { parsePayload } from './parse-payload.ts';
import { createQrCode } from './qr-code.ts';
import { encodeQrPng } from './qr-png.ts';

const CHARACTERS = [...'aZ7مرحبا١é🌙;:,\\"?&=#%+()/@'];

function generateText(minLength: number, maxLength: number, extraCharacters = ' ') {
  const unit = fc.constantFrom(...CHARACTERS, ...extraCharacters);
  return fc.string({ unit, minLength, maxLength });
}

const word = generateText(1, 12, '');
const phrase = fc.tuple(word, word).map((words) => words.join(' '));
const paragraph = generateText(0, 30, ' \n');
const phoneNumber = fc.stringMatching(/^\+?\d{3,15}$/);
const emailAddress = fc.stringMatching(/^[a-z][a-z+%&=?#م]{0,8}@example\.com$/);
const link = word.map((path) => `https://example.com/${path}`);
const generateDegrees = (max: number) =>
  fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);

/** For each kind: the form's fields, and the payload fields that must come back from them. */
const FORMS = {
  url: [{ url: link }, ({ url }) => ({ url })],
  wifi: [
    { ssid: generateText(1, 8, ''), password: generateText(8, 20), isHidden: fc.boolean() },
    (values) => ({ ...values, security: 'wpa' }),
  ],
  contact: [
    {
      contactName: phrase,
      contactPhone: phoneNumber,
      contactEmail: emailAddress,
      organization: phrase,
      website: link,
    },
    (values) => ({
      name: values.contactName,
      phones: [{ value: values.contactPhone }],
      emails: [{ value: values.contactEmail }],
      organization: values.organization,
      websites: [{ value: values.website }],
    }),
  ],
  phone: [{ phoneNumber }, (values) => ({ phoneNumber: values.phoneNumber })],
  email: [
    { emailAddress, emailSubject: phrase, emailBody: paragraph },
    (values) => ({
      address: values.emailAddress,
      subject: values.emailSubject,
      body: values.emailBody,
    }),
  ],
  sms: [
    { smsNumber: phoneNumber, smsBody: paragraph },
    (values) => ({ phoneNumber: values.smsNumber, body: values.smsBody }),
  ],
  location: [
    {
      latitude: generateDegrees(90).map(String),
      longitude: generateDegrees(180).map(String),
      placeName: phrase,
    },
    ({ latitude, longitude, placeName }) => ({
      coordinates: { lat: Number(latitude), lon: Number(longitude) },
      label: placeName,
    }),
  ],
  text: [
    { text: fc.tuple(word, paragraph).map((parts) => parts.join('\n')) },
    ({ text }) => ({ text }),
  ],
};

async function scanCreatedCode(content: string) {
  return readQrPng(encodeQrPng(createQrCode(content)));
}

describe('a created code, read from its PNG by an independent decoder', () => {
  it.each(Object.entries(FORMS))(
    'returns the input of the %s form',
    async (kind, [fields, getExpected]) => {
      const property = fc.asyncProperty(fc.record(fields), async (values) => {
        const { content } = buildFormContent(kind, { ...EMPTY_CODE_FORM, ...values });

        const payload = parsePayload(await scanCreatedCode(content));

        expect(payload).toMatchObject({ kind, ...getExpected(values) });
      });

      await fc.assert(property, { seed: 6, numRuns: 12 });
    },
  );

  it('keeps mixed Arabic, Latin and emoji text identical', async () => {
    expect(await scanCreatedCode('مرحبا Doha ١٢٣ 🌙')).toBe('مرحبا Doha ١٢٣ 🌙');
  });

  it('is readable at full capacity', async () => {
    expect(await scanCreatedCode('a'.repeat(2953))).toBe('a'.repeat(2953));
  });
});

describe('encodeQrPng', () => {
  it('leaves a white margin of four modules around the code', () => {
    // 21 modules and two margins of 4 make 29 modules of 36 pixels.
    const { width, pixels } = decodeGrayPng(encodeQrPng(createQrCode('1')));

    const darkIndexes = [...pixels.keys()].filter((index) => pixels[index] === 0);
    const darkColumns = [...new Set(darkIndexes.map((index) => index % width))];
    const darkRows = [darkIndexes[0], darkIndexes.at(-1)].map((index) => Math.floor(index / width));
    expect([Math.min(...darkColumns), Math.max(...darkColumns)]).toEqual([144, 899]);
    expect(darkRows).toEqual([144, 899]);
  });
});
