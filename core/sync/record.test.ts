import { expect, test } from 'vitest';
import { parseTagName } from '../model/tag';
import { HOSTILE_TEXTS } from '../testing/hostile-texts';
import { everyNote, sync, twoDevices } from '../testing/sync-devices';

test.each([
  ['a script address', { url: 'javascript:alert(1)' }],
  ['the user’s choice of no category', { category: null, categorySource: 'user' }],
  ['a day past the calendar’s end', { dueDate: '9999-12-31' }],
  ['too long a text', { text: 'a'.repeat(20_001) }],
  ['a control character in a tag', { tags: ['a\0b'] }],
  ['too long a tag', { tags: ['a'.repeat(41)] }],
])('a record with %s is left out, and holds up no other', async (_, fields) => {
  const { cloud, remote, phone, tablet } = await twoDevices();
  const { id } = await phone.add('buy milk');
  await sync(phone);
  const record = JSON.parse(cloud.records.get(`note:${id}`)!.body);
  const body = JSON.stringify({ ...record, note: { ...record.note, ...fields } });
  await remote.push([{ kind: 'note', id: 'other', version: null, body }]);
  await sync(tablet);
  expect((await everyNote(tablet)).map((note) => note.id)).toEqual([id]);
});

test('markup and SQL travel as text, and never in a record’s id', async () => {
  const { cloud, phone, tablet, meet } = await twoDevices();
  for (const text of HOSTILE_TEXTS) await phone.core.tags.add([(await phone.add(text)).id], text);
  await meet();
  const arrived = (await everyNote(tablet)).map(({ text, tags }) => [text, tags[0]?.name]);
  expect(arrived.sort()).toEqual(HOSTILE_TEXTS.map((text) => [text, parseTagName(text)]).sort());
  for (const { id } of cloud.records.values()) expect(id).toMatch(/^[0-9a-f-]{36}$/);
});
