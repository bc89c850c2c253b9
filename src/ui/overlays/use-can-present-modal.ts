import { createContext, use, useEffect, useLayoutEffect, useState } from 'react';

import { createMutableValue } from '../../lib/events';
import { useObservableValue, useUiPorts } from '../hooks';

/** React Native reports no dismissal of an unmounted modal, so its duration is a fixed estimate. */
const DISMISSAL_DELAY_MS = 100;

/** Global, like the stack of presented view controllers that it mirrors. */
const presentedModalCount = createMutableValue(0);

export const IsInsideModalContext = createContext(false);

export function useHasPresentedModal(): boolean {
  return useObservableValue(presentedModalCount) > 0;
}

/**
 * Returns false while the calling modal must wait for another one to close. An iOS view controller
 * presents one modal at a time, and React Native never retries a refused presentation. A modal
 * inside another one has its own presenter, and does not wait.
 */
export function useCanPresentModal(): boolean {
  const { platform } = useUiPorts();
  const isInsideModal = use(IsInsideModalContext);
  const isPresenterBusy = useHasPresentedModal();
  const [canPresent, setCanPresent] = useState(
    platform !== 'ios' || isInsideModal || !isPresenterBusy,
  );

  useEffect(() => {
    if (canPresent || isPresenterBusy) {
      return undefined;
    }
    const timer = setTimeout(() => setCanPresent(true), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canPresent, isPresenterBusy]);

  useLayoutEffect(() => {
    if (!canPresent) {
      return undefined;
    }
    presentedModalCount.setValue(presentedModalCount.getValue() + 1);
    return () => presentedModalCount.setValue(presentedModalCount.getValue() - 1);
  }, [canPresent]);

  return canPresent;
}
