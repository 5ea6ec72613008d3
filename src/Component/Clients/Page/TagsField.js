import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { Chip, ChipScroller, TextField } from '../../../Control';
import { CLIENT_RULES, parseTags } from '../../../Core/clientForm';
import { selectCommonTags } from '../../../Redux/Clients/clientSelectors';
import { SPACING } from '../../../Themes';

/** Comma-separated tags, with the business's most used ones a tap away. */
const TagsField = ({ form }) => {
  const tags = parseTags(useWatch({ control: form.control, name: 'tags' }));
  const store = useStore();
  // Counting reads every client, so it is not repeated when one is saved.
  const [commonTags] = useState(() => selectCommonTags(store.getState()));
  const suggestedTags = commonTags.filter(tag => !tags.includes(tag));

  const addTag = tag =>
    form.setValue('tags', [...tags, tag].join(', '), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <View>
      <TextField
        control={form.control}
        name="tags"
        label="Tags"
        placeholder="Separate tags with commas"
        rules={CLIENT_RULES.tags}
      />
      {suggestedTags.length > 0 && (
        <ChipScroller style={styles.suggestions}>
          {suggestedTags.map(tag => (
            <Chip
              key={tag}
              icon="plus"
              label={tag}
              aria-label={`${tag}, add tag`}
              onPress={() => addTag(tag)}
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  suggestions: {
    marginHorizontal: -SPACING.lg,
    marginTop: 2,
    marginBottom: -6,
  },
});

export default TagsField;
