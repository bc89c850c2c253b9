import Svg, { Circle, Path } from 'react-native-svg';

interface BellMarkProps {
  size: number;
  bellColor: string;
  checkColor: string;
  pearlColor: string;
}

/** The bell of the app icon. */
export function BellMark({ size, bellColor, checkColor, pearlColor }: BellMarkProps) {
  return (
    <Svg width={size} height={size} viewBox="176 188 672 672" aria-hidden>
      <Path
        d="M512 196C548 236 716 276 716 486V590C716 640 742 668 774 690C792 703 784 728 762 728H262C240 728 232 703 250 690C282 668 308 640 308 590V486C308 276 476 236 512 196Z"
        fill={bellColor}
      />
      <Path
        d="M424 520l64 64 118-134"
        fill="none"
        stroke={checkColor}
        strokeWidth={50}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={512} cy={802} r={50} fill={pearlColor} />
    </Svg>
  );
}
