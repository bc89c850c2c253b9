import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AlertScreen } from '../../src/features/scheduling/screens/alert-screen';
import { createMutableValue } from '../../src/lib/events';
import { useObservableValue } from '../../src/ui';
import type { FakePorts } from '../fakes/create-fake-ports';
import { DocumentDirection } from './document-direction';

/** Returns a wrapper of the router that covers it with the Alert screen, as its activity does. */
export function createPreviewWrapper({ alertWindow }: FakePorts) {
  const isAlertOpen = alertWindow?.isOpen ?? createMutableValue(false);
  return function PreviewWrapper({ children }: PropsWithChildren) {
    const isCovered = useObservableValue(isAlertOpen);
    return (
      <DocumentDirection>
        <View style={{ flex: 1, display: isCovered ? 'none' : 'flex' }}>{children}</View>
        {isCovered && <AlertScreen />}
      </DocumentDirection>
    );
  };
}
