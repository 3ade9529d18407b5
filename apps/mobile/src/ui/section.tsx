import type { ReactNode } from 'react';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import type { SPACE } from './theme';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's line. */
  accessory?: ReactNode;
  /** Leave it out for ListRows, which bring their own spacing. */
  gap?: keyof typeof SPACE;
  children?: ReactNode;
}

export function Section({ title, accessory, gap, children }: SectionProps) {
  return (
    <Column gap={gap}>
      <Column gap="xs">
        <Row gap="sm" justify="space-between" wraps>
          <Text variant="title" headingLevel={2} style={{ flexShrink: 1 }}>
            {title}
          </Text>
          {accessory}
        </Row>
        <Divider />
      </Column>
      {children}
    </Column>
  );
}
