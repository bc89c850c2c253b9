import { render, screen } from 'expo-router/testing-library';

import { NewerSchemaError } from '../storage';
import { StartupFailureScreen } from './startup-failure-screen';

describe('StartupFailureScreen', () => {
  it.each([
    [new NewerSchemaError(2, 1), 'en', /Update the app/],
    [new Error('write failed'), 'ar', /مساحة تخزين/],
  ])('explains %s in the language "%s"', async (error, languageCode, expectedText) => {
    await render(
      <StartupFailureScreen
        error={error}
        deviceLocale={{ listLanguageCodes: () => [languageCode] }}
      />,
    );

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
