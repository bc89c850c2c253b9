import type { ComponentProps } from 'react';

import type { IconComponent } from '../primitives/icon';
import { useIsCompact } from '../theme/use-is-compact';
import { Button, IconButton } from './button';

type CollapsibleButtonProps = Omit<ComponentProps<typeof Button>, 'size'> & { icon: IconComponent };

/** A small button that shows only `icon` in a compact layout, and otherwise only its label. */
export function CollapsibleButton({ icon, variant = 'primary', ...props }: CollapsibleButtonProps) {
  if (useIsCompact()) {
    const label = props.accessibilityLabel ?? props.label;
    return <IconButton {...props} icon={icon} variant={variant} label={label} />;
  }
  return <Button {...props} variant={variant} size="small" />;
}
