import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import type { TintName } from '../theme/tints';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tint?: TintName;
  strokeWidth?: number;
  isFilled?: boolean;
  /** Mirrors a directional icon, such as a chevron, in right-to-left layout. */
  isMirrored?: boolean;
}

export function Icon(props: IconProps) {
  const { icon: Glyph, size = 20, color = 'textSecondary', tint, strokeWidth = 1.9 } = props;
  const { colors, tints, isRtl } = useTheme();
  const strokeColor = tint === undefined ? colors[color] : tints[tint].text;
  return (
    <View aria-hidden style={props.isMirrored && isRtl && { transform: [{ scaleX: -1 }] }}>
      <Glyph
        size={size}
        color={strokeColor}
        strokeWidth={strokeWidth}
        fill={props.isFilled ? strokeColor : 'none'}
      />
    </View>
  );
}

export function IconTile(props: { icon: IconComponent; tint?: TintName; size?: number }) {
  const { icon, tint = 'accent', size = 36 } = props;
  const { tints } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tints[tint].subtle,
      }}
    >
      <Icon icon={icon} tint={tint} size={Math.round(size * 0.55)} />
    </View>
  );
}

export function ColorDot({ tint, size = 8 }: { tint: TintName; size?: number }) {
  const backgroundColor = useTheme().tints[tint].graphic;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
