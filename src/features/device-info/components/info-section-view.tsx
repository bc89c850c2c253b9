import type { ReactNode } from 'react';

import { ListGroup, ListRow, Section } from '../../../ui';
import type { InfoSection } from '../services/describe-device';

/** `children` are further rows. */
export function InfoSectionView(props: { section: InfoSection; children?: ReactNode }) {
  const { section, children } = props;
  if (section.rows.length === 0 && !children) {
    return null;
  }
  return (
    <Section title={section.title}>
      <ListGroup>
        {section.rows.map(({ label, value }) => (
          <ListRow key={label} title={label} value={value} />
        ))}
        {children}
      </ListGroup>
    </Section>
  );
}
