import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeContext, createTheme } from '../theme/theme';
import { Text } from './text';

const MIXED_TEXT = 'Netflix غدًا';

async function renderInArabic(props: Parameters<typeof Text>[0] = {}) {
  await render(
    <ThemeContext value={createTheme('light', 'rtl')}>
      <Text {...props}>{MIXED_TEXT}</Text>
    </ThemeContext>,
  );
}

describe('Text', () => {
  it('marks an Arabic sentence that starts in Latin as right-to-left, on Android only', async () => {
    await renderInArabic();

    const expectedText = Platform.OS === 'android' ? `\u200F${MIXED_TEXT}` : MIXED_TEXT;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('isolates an Arabic title with a Latin word in an English screen, on iOS only', async () => {
    const title = 'تجديد Netflix';

    await render(
      <ThemeContext value={createTheme('light', 'ltr')}>
        <Text>{title}</Text>
      </ThemeContext>,
    );

    const expectedText = Platform.OS === 'ios' ? `\u2068${title}\u2069` : title;
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['is selectable', { selectable: true }],
    ['has an automatic direction', { style: { writingDirection: 'auto' } }],
  ] as const)('adds no mark to text that %s', async (_, props) => {
    await renderInArabic(props);

    expect(screen.getByText(MIXED_TEXT)).toBeOnTheScreen();
  });
});
