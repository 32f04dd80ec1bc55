import { Keyboard, ScrollView } from 'react-native';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { pageContent } from '../../components/ui/Page';
import { Section } from '../../components/ui/Section';

const THEMES = ['Control', 'Freedom', 'Friends', 'Desire', 'Fear', 'Grief', 'Progress', 'Time'];

export function SearchThemes({ onChoose }: { onChoose(theme: string): void }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={pageContent}>
      <Section title="Or try a theme">
        <Row wrap>
          {THEMES.map((theme) => (
            <Chip
              key={theme}
              label={theme}
              onPress={() => {
                Keyboard.dismiss();
                onChoose(theme);
              }}
            />
          ))}
        </Row>
      </Section>
    </ScrollView>
  );
}
