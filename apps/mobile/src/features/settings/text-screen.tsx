import { Platform } from 'react-native';
import { Screen, ScreenScrollView } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

interface TextScreenProps {
  title: string;
  sections: { title: string; paragraphs: string[] }[];
}

export function TextScreen({ title, sections }: TextScreenProps) {
  return (
    <Screen title={title} isScrollable={false}>
      {/* With no control inside, a keyboard can scroll the text only if it takes focus. */}
      <ScreenScrollView tabIndex={Platform.OS === 'web' ? 0 : undefined}>
        {sections.map((section) => (
          <Section key={section.title} title={section.title} gap="md">
            {section.paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Section>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
