import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

export function AnswerSection({ title, answer }: { title: string; answer: string }) {
  return (
    <Section title={title} gap="md">
      <Text selectable>{answer}</Text>
    </Section>
  );
}
