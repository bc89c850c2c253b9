import { render, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createFakeViewPorts } from '../../../dev/fakes/create-fake-view-ports';
import { createTestApp } from '../../../test/builders/create-test-app';
import { advanceTimers } from '../../../test/render-app';
import { AppProviders } from '../../bootstrap/app-providers';
import type { PlatformName } from '../../ports/core-ports';
import { ModalFrame } from './modal-frame';

function buildModal(label: string, innerModal?: ReactNode) {
  return (
    <ModalFrame key={label} label={label} position="center" onClose={() => {}}>
      <Text>{label}</Text>
      {innerModal}
    </ModalFrame>
  );
}

/** Opens the modal `First`, and returns a function that replaces the open modals. */
async function renderFirstModal(platform: PlatformName) {
  const { ports, services } = createTestApp({ platform });
  await services.scheduling.reconcile();
  const appPorts = { ...ports, ...createFakeViewPorts(ports) };
  const wrapModals = (modals: ReactNode[]) => (
    <AppProviders ports={appPorts} services={services}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        {modals}
      </SafeAreaInsetsContext>
    </AppProviders>
  );
  await render(wrapModals([buildModal('First')]));
  return (...modals: ReactNode[]) => screen.rerender(wrapModals(modals));
}

beforeEach(() => jest.useFakeTimers());

describe('ModalFrame', () => {
  it('waits on iOS for as long as another modal is open', async () => {
    const setModals = await renderFirstModal('ios');

    await setModals(buildModal('First'), buildModal('Second'));
    await advanceTimers(1000);

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('opens on iOS only after the dismissal of the modal that it replaces', async () => {
    const setModals = await renderFirstModal('ios');

    await setModals(buildModal('Second'));
    expect(screen.queryByText('Second')).toBeNull();

    await advanceTimers(100);
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('opens at once on iOS inside another modal', async () => {
    const setModals = await renderFirstModal('ios');

    await setModals(buildModal('First', buildModal('Second')));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('opens at once on Android beside another modal', async () => {
    const setModals = await renderFirstModal('android');

    await setModals(buildModal('First'), buildModal('Second'));

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
});
