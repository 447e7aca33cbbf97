import { Box, Text, Textarea } from '@mantine/core';
import { MAX_SUMMARY_WORDS } from '@sarsarti/rules/schemas/story.js';
import { countWords } from '@sarsarti/rules/text.js';

export function HeadlineField(props) {
  const ignoreEnter = (event) => event.key === 'Enter' && event.preventDefault();
  return (
    <Textarea
      label="Headline"
      autosize
      styles={{ input: { fontWeight: 700 } }}
      onKeyDown={ignoreEnter}
      {...props}
    />
  );
}

/** `text` is the field's current value, whose words are counted. */
export function SummaryField({ text, ...props }) {
  const wordCount = countWords(text);
  return (
    <Box pos="relative">
      <Textarea label="Summary" autosize minRows={4} {...props} />
      <Text
        pos="absolute"
        top={2}
        right={0}
        size="sm"
        fw={500}
        c={wordCount > MAX_SUMMARY_WORDS ? 'red' : 'muted'}
      >
        {wordCount} of {MAX_SUMMARY_WORDS} words
      </Text>
    </Box>
  );
}
