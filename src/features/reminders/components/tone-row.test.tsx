import { act, screen } from 'expo-router/testing-library';

import { addTask } from '../../../../test/builders/reminders';
import {
  createPlatformApp,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/render-app';

async function openToneSheet(tone = 'default') {
  const app = createPlatformApp();
  const taskId = addTask(app, { tone });
  await renderApp(app, `/reminder/${taskId}`);
  await pressButton(/^Tone/);
  return { ...app, taskId };
}

describe('tone picker', () => {
  it('saves the selected tone with the task', async () => {
    const { services, taskId } = await openToneSheet();

    await pressControl('radio', /^Lantern/);
    await pressButton('Done');
    await pressButton('Save');

    expect(services.reminders.tasks.getRecord(taskId).tone).toBe('lantern');
  });

  it('plays the tone that was selected last', async () => {
    const { ports } = await openToneSheet();

    await pressControl('radio', /^Lantern/);
    await pressControl('radio', /^Oud/);

    expect(ports.tonePlayer.getPlayingToneId()).toBe('oud');
  });

  it.each([
    ['radio', /^Silent/],
    ['button', /^Done/],
  ])('stops the preview on the %s %s', async (role, name) => {
    const { ports } = await openToneSheet();
    await pressControl('radio', /^Lantern/);

    await pressControl(role, name);

    expect(ports.tonePlayer.getPlayingToneId()).toBeNull();
  });

  it('says when a tone cannot be played', async () => {
    const { ports } = await openToneSheet();
    await pressControl('radio', /^Lantern/);

    await act(async () => ports.tonePlayer.failPlayback());

    expect(screen.getByText('Couldn’t play it. Tap to try again.')).toBeOnTheScreen();
  });

  it('shows an unknown stored tone as Default', async () => {
    await openToneSheet('removed_tone');

    expect(screen.getByRole('radio', { name: /^Default/ })).toBeChecked();
  });
});
