import { expect, test } from 'vitest';
import { hashtagsOf } from './hashtags';

test.each([
  ['#work call Sam #q1-plan, (#home/diy).', ['work', 'q1-plan', 'home/diy']],
  ['#café #日本 #2027goals', ['café', '日本', '2027goals']],
  ['learn C# and F#, close #12, # Heading, ## Two, a#b &#x27;', []],
  ['https://example.org/#top https://example.org/a,#b www.example.org #real', ['real']],
  [`#${'a'.repeat(40)} #${'b'.repeat(41)}`, ['a'.repeat(40)]],
])('the hashtags of %j are %j', (text, names) => expect(hashtagsOf(text)).toEqual(names));
