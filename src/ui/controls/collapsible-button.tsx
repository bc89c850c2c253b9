import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import type { IconComponent } from '../primitives/icon';
import { Button, IconButton } from './button';

const MIN_LABELLED_WIDTH = 360;

type CollapsibleButtonProps = Omit<ComponentProps<typeof Button>, 'size'> & { icon: IconComponent };

/** A small button that shows only `icon` on a narrow screen or with large text, and otherwise only its label. */
export function CollapsibleButton({ icon, variant = 'primary', ...props }: CollapsibleButtonProps) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_LABELLED_WIDTH) {
    const label = props.accessibilityLabel ?? props.label;
    return <IconButton {...props} icon={icon} variant={variant} label={label} />;
  }
  return <Button {...props} variant={variant} size="small" />;
}
