import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section } from '../../../ui';
import type { InfoSection } from '../services/describe-device';

/** A longer value goes below its label, because beside it the two would be cut. */
const MAX_INLINE_VALUE_LENGTH = 30;

function InfoRow({ label, value }: InfoSection['rows'][number]) {
  return value.length <= MAX_INLINE_VALUE_LENGTH ? (
    <ListRow title={label} value={value} />
  ) : (
    <ListRow title={label} subtitle={value} />
  );
}

/** `children` are further rows. */
export function InfoSectionView(props: { section: InfoSection; children?: ReactNode }) {
  const { section, children } = props;
  if (section.rows.length === 0 && !children) {
    return null;
  }
  return (
    <Section title={section.title}>
      <ListGroup>
        {section.rows.map((row) => (
          <InfoRow key={row.label} {...row} />
        ))}
        {children}
      </ListGroup>
    </Section>
  );
}
