import { useLayoutEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useFormatter, useTheme } from '../../src/ui';

/** react-native-web takes the layout direction from `dir`, and its modals from the document. */
export function DocumentDirection({ children }: PropsWithChildren) {
  const { direction } = useTheme();
  const { language } = useFormatter();
  useLayoutEffect(() => {
    Object.assign(document.documentElement, { dir: direction, lang: language });
  }, [direction, language]);
  const webProps = { dir: direction };
  return (
    <View {...webProps} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
