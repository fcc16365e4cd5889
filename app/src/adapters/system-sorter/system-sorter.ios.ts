import { createAppleSorter, systemClock, type AppleBridge, type Sorter } from '@notesort/core';
import { requireOptionalNativeModule } from 'expo';
import { AppState } from 'react-native';

const bridge = requireOptionalNativeModule<AppleBridge>('AppleSorter');

export const systemSorter: Sorter | null =
  bridge && createAppleSorter(bridge, systemClock, () => AppState.currentState !== 'background');
