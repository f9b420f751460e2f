import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { createFakeRecordServer, type NetworkFault } from '@test/fakeRecordServer';
import { buildMutationInput } from '@test/mutations';

import { createMutationQueue } from './mutationQueue';
import { isUnsent } from './queuedMutation';

const STEP_TYPES = [
  'create',
  'update',
  'update',
  'delete',
  'refetch',
  'toggle_connection',
  'restart',
  'crash',
] as const;

const stepArbitrary = fc.record({ type: fc.constantFrom(...STEP_TYPES), recordIndex: fc.nat() });
const faultArbitrary = fc.constantFrom<NetworkFault>('none', 'request_lost', 'response_lost', 'server_error');

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs `steps` as one user would, then lets the queue drain. */
async function simulateDevice(steps: Step[], faults: NetworkFault[]) {
  await AsyncStorage.clear();
  const server = createFakeRecordServer();
  server.faults.push(...faults);
  let isOnline = true;
  const startQueue = () =>
    createMutationQueue({
      userId: 'user-1',
      sendRequest: server.sendRequest,
      canSend: () => isOnline,
      onSettled: jest.fn(),
    });
  let queue = startQueue();
  const cachedVersions = new Map<string, string | null>();
  const expectedWrites: string[] = [];

  for (const [stepIndex, { type, recordIndex }] of steps.entries()) {
    const recordId = [...cachedVersions.keys()][recordIndex % cachedVersions.size];
    const title = `title-${stepIndex}`;
    if (type === 'create') {
      const newId = `record-${stepIndex}`;
      await queue.enqueue(buildMutationInput('create', newId, title));
      cachedVersions.set(newId, null);
      expectedWrites.push(`${newId}:${title}`);
    } else if (type === 'update' && recordId) {
      const baseUpdatedAt = cachedVersions.get(recordId) ?? null;
      await queue.enqueue(buildMutationInput('update', recordId, title, { baseUpdatedAt }));
      expectedWrites.push(`${recordId}:${title}`);
    } else if (type === 'delete' && recordId) {
      await queue.enqueue(buildMutationInput('delete', recordId));
      cachedVersions.delete(recordId);
      expectedWrites.push(`${recordId}:deleted`);
    } else if (type === 'refetch' && recordId) {
      cachedVersions.set(recordId, server.records.get(recordId)?.updatedAt ?? null);
    } else if (type === 'toggle_connection') {
      isOnline = !isOnline;
    } else if (type === 'restart') {
      await queue.replay();
      queue = startQueue();
    } else if (type === 'crash') {
      // The server applies the queue, and the app stops before it stores any response.
      const storedQueue = await AsyncStorage.getItem('mutation-queue:user-1');
      await queue.replay();
      if (storedQueue) await AsyncStorage.setItem('mutation-queue:user-1', storedQueue);
      queue = startQueue();
    }
  }

  isOnline = true;
  server.faults.length = 0;
  await queue.replay();
  await queue.replay();
  return { writes: server.writes, expectedWrites, unsent: queue.store.getState().mutations.filter(isUnsent) };
}

function groupByRecord(writes: string[]): Record<string, string[]> {
  const groups: Record<string, string[]> = {};
  for (const write of writes) (groups[write.slice(0, write.indexOf(':'))] ??= []).push(write);
  return groups;
}

it('applies each record’s edits in order exactly once, through restarts and lost responses', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    fc.array(faultArbitrary, { maxLength: 40, size: 'max' }),
    async (steps, faults) => {
      const { writes, expectedWrites, unsent } = await simulateDevice(steps, faults);

      expect(unsent).toEqual([]);
      expect(groupByRecord(writes)).toEqual(groupByRecord(expectedWrites));
    },
  );

  await fc.assert(property, { seed: 20270111, numRuns: 300 });
});
