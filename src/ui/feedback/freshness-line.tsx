import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet } from 'react-native';

import { Row } from '../primitives/layout';
import { Text } from '../primitives/text';
import { Badge } from './banner';

interface FreshnessLineProps {
  /** States when the data was downloaded. */
  text: string;
  staleLabel: string;
  isStale: boolean;
}

export function FreshnessLine({ text, staleLabel, isStale }: FreshnessLineProps) {
  return (
    <Row style={styles.line}>
      {isStale && <Badge tint="warning" icon={CloudOff} label={staleLabel} />}
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 24, flexWrap: 'wrap', rowGap: 2, columnGap: 4 },
  text: { paddingHorizontal: 4 },
});
