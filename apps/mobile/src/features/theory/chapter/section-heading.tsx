import { LEVEL_LABELS } from '@coach/core/grid';
import type { ChapterSection } from '@coach/core/study';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';

interface SectionHeadingProps {
  section: ChapterSection;
  /** Given for a section above the student's level, whose heading shows and hides its text. */
  disclosure?: { isExpanded: boolean; onToggle: () => void };
}

export function SectionHeading({ section, disclosure }: SectionHeadingProps) {
  const { index, title, isSubsection, levelMark } = section;
  if (title === '') return null;
  const heading = (
    <Column gap="xs" style={styles.heading}>
      {levelMark?.sectionIndex === index && (
        <Text variant="caption" colour={disclosure ? 'muted' : 'accent'} style={styles.level}>
          {LEVEL_LABELS[levelMark.level]}
          {disclosure && ' · beyond your exam'}
        </Text>
      )}
      <Text variant={isSubsection ? 'heading' : 'title'} headingLevel={isSubsection ? 3 : 2}>
        {title}
      </Text>
    </Column>
  );
  if (!disclosure) return heading;
  return (
    <Touchable aria-expanded={disclosure.isExpanded} onPress={disclosure.onToggle}>
      <Row gap="md" justify="space-between">
        {heading}
        <Icon glyph={disclosure.isExpanded ? ChevronUp : ChevronDown} colour="accent" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  level: { fontWeight: '600', letterSpacing: 0.8, textTransform: 'uppercase' },
});
