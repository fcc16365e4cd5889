import type { Context } from '../store/context';
import { createCapture, type Capture } from './capture';
import { createTextEditing, type KeepCopy, type TextEditing } from './edit-text';
import { createNoteLists, type NoteLists } from './list-notes';
import { createOrganising, type Organising } from './organise';

export type Notes = Capture & TextEditing & NoteLists & Organising;

export function createNotes(context: Context, keepCopy: KeepCopy): Notes {
  return {
    ...createCapture(context),
    ...createTextEditing(context, keepCopy),
    ...createNoteLists(context),
    ...createOrganising(context),
  };
}
