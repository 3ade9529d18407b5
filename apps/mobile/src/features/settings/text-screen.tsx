import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface TextScreenProps {
  title: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function TextScreen({ title, sections }: TextScreenProps) {
  return (
    <Screen title={title}>
      {sections.map((section) => (
        <Section key={section.title} title={section.title} gap="md">
          {section.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
