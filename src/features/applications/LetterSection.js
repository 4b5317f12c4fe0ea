import { Card } from '../../components/Card';
import { GermanText } from '../../components/GermanText';
import { Section } from '../../components/Section';

export function LetterSection({ title, letter }) {
  return (
    <Section title={title}>
      <Card className="p-3.5">
        <GermanText>{letter}</GermanText>
      </Card>
    </Section>
  );
}
