import { checklistPreview } from './checklist-preview';

const TEXT = `Trip\n${[...'abcdefg'].map((one) => `- [ ] item ${one}${one}`).join('\n')}\nby train`;
const shown = (query?: string) => checklistPreview(TEXT, query)?.shown.map(({ line }) => line);

test('a card shows the first items, or those that lead up to a search’s match', () => {
  expect(shown()).toEqual([1, 2, 3, 4, 5]);
  expect(shown('gg')).toEqual([3, 4, 5, 6, 7]);
});

test('a match outside the title and the items is shown as plain text', () => {
  expect(shown('train')).toBeUndefined();
});
