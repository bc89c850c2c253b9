import * as fc from 'fast-check';

import { buildInstalledApp } from '../../../../dev/fakes/build-installed-app';
import { findNameProblem } from '../../../lib/files';
import { getApkFileName } from './apk-file-name';

describe('getApkFileName', () => {
  it.each([
    [{ name: 'My Bank', versionName: '8.0.3' }, 'My Bank 8.0.3.apk'],
    [{ name: 'مواقيت', versionName: '4.2' }, 'مواقيت 4.2.apk'],
    [{ name: 'AC/DC: Live?', versionName: '2\n(beta)' }, 'AC DC Live 2 (beta).apk'],
    [{ name: '../.hidden', versionName: '1' }, 'hidden 1.apk'],
    [{ name: 'photo\u202egpj', versionName: '1' }, 'photogpj 1.apk'],
    [{ name: '***', versionName: null, versionCode: 34 }, 'com.example.notes 34.apk'],
  ])('names %j as %j', (fields, expectedName) => {
    expect(getApkFileName(buildInstalledApp(fields))).toBe(expectedName);
  });

  it('returns a valid name for any label and version', () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });

    fc.assert(
      fc.property(text, text, (name, versionName) => {
        const fileName = getApkFileName(buildInstalledApp({ name, versionName }));
        expect(findNameProblem(fileName)).toBeNull();
      }),
      { seed: 8, numRuns: 50 },
    );
  });
});
