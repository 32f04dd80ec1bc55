import { useState } from 'react';
import { View } from 'react-native';
import { MoodPicker } from '../../../components/domain/Mood';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { tagLine } from '../../../rules/journal/tags';
import { space } from '../../../theme/tokens';
import { TagsSheet } from './TagsSheet';
import { useEntryField, type DraftProps } from './useEntryField';

/** The mood and the tags. The tags' sheet stays while they are `hidden`. */
export function EntryDetails({ draft, hidden }: DraftProps & { hidden: boolean }) {
  const mood = useEntryField(draft, 'mood');
  const tags = useEntryField(draft, 'tags');
  const [tagging, setTagging] = useState(false);
  const line = tagLine(tags.value);
  return (
    <>
      {!hidden && (
        <Card flush>
          <View style={{ padding: space.sm }}>
            <MoodPicker {...mood} />
          </View>
          <ListRow
            icon="pricetag-outline"
            title={line || 'Add tags'}
            aria-label={line ? `${line}, change tags` : 'Add tags'}
            onPress={() => setTagging(true)}
          />
        </Card>
      )}
      {tagging && <TagsSheet {...tags} onClose={() => setTagging(false)} />}
    </>
  );
}
