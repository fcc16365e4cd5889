export { systemClock as clock } from '@notesort/core';
