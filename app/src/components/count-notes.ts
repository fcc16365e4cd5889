/** "1 note" or "1,000 notes". */
export function countNotes(count: number): string {
  return count === 1 ? '1 note' : `${count.toLocaleString()} notes`;
}
