import { describe } from 'vitest';
import { createMemoryCloud } from '../testing/memory-cloud';
import { remoteContract } from '../testing/remote-contract';

describe('the cloud in memory that other tests use', () => {
  remoteContract(async () => {
    const { remote } = createMemoryCloud();
    return [remote, remote];
  });
});
