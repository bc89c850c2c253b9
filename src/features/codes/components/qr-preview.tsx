import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADIUS } from '../../../ui';
import { QUIET_ZONE_SIZE, toSvgPathData, type QrCode } from '../domain/qr-code';

// Many scanners cannot read a light code on a dark ground, so these do not follow the theme.
const DARK_MODULE_COLOR = '#251A1C';
const LIGHT_MODULE_COLOR = '#FFFFFF';
/** Keeps the rounded corners out of the quiet zone of a dense code. */
const FRAME_PADDING = 6;

export function QrPreview({
  qrCode,
  size,
  label,
}: {
  qrCode: QrCode;
  size: number;
  label: string;
}) {
  const pathData = useMemo(() => toSvgPathData(qrCode), [qrCode]);
  const moduleCount = qrCode.size + 2 * QUIET_ZONE_SIZE;
  const viewBox = [-QUIET_ZONE_SIZE, -QUIET_ZONE_SIZE, moduleCount, moduleCount].join(' ');
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={size - 2 * FRAME_PADDING} height={size - 2 * FRAME_PADDING} viewBox={viewBox}>
        <Path d={pathData} fill={DARK_MODULE_COLOR} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    padding: FRAME_PADDING,
    borderRadius: RADIUS.group,
    backgroundColor: LIGHT_MODULE_COLOR,
  },
});
