import { expect, test } from 'vitest';
import { wordsBesideTags } from './closing-hashtags';

const TAGS = [{ name: 'Work' }, { name: 'home' }];

test('closing hashtags are left out where their tags are shown', () => {
  expect(wordsBesideTags('send the budget #work\n#HOME ', TAGS)).toBe('send the budget');
});

test.each([
  ['is inside the text', 'the #work budget'],
  ['ends a sentence', 'too tired for #work'],
  ['carries punctuation', 'is this #work?'],
  ['is the whole text', '#work'],
  ['names a tag that the note no longer has', 'send the budget #job #work'],
])('a hashtag stays if it %s', (_, text) => {
  expect(wordsBesideTags(text, TAGS)).toBe(text);
});
