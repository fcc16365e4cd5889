import type { DatabaseFolder } from '@notesort/core';
import { Directory, File, Paths } from 'expo-file-system';
import { pickedFile } from '../backup/device-files';
import { openSql } from './open-sql';

// Where expo-sqlite keeps its databases, on both platforms.
const folder = (): Directory => new Directory(Paths.document, 'SQLite');

export const databases: DatabaseFolder = {
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  open: openSql,
  file: async (name) => pickedFile(new File(folder(), name), name),
  remove: async (name) => new File(folder(), name).delete(),
};
