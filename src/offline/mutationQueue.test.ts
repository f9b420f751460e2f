import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeRecordServer, type FakeRecordServer } from '@test/fakeRecordServer';
import { buildMutationInput } from '@test/mutations';

import { createMutationQueue, type MutationQueue } from './mutationQueue';
import { isUnsent, listUnsentMutations } from './queuedMutation';

let server: FakeRecordServer;
let isOnline: boolean;

beforeEach(() => {
  server = createFakeRecordServer();
  isOnline = true;
});

function startQueue(userId = 'user-1') {
  return createMutationQueue({
    userId,
    sendRequest: server.sendRequest,
    canSend: () => isOnline,
    onSettled: jest.fn(),
  });
}

function listUnsentStatuses(queue: MutationQueue) {
  return queue.store
    .getState()
    .mutations.filter(isUnsent)
    .map(({ state }) => state.status);
}

async function startQueueWithConflict() {
  const { updatedAt } = server.writeRecord('a', 'Original');
  server.writeRecord('a', 'Theirs');
  const queue = startQueue();
  await queue.submit(buildMutationInput('update', 'a', 'Mine', { baseUpdatedAt: updatedAt }));
  return queue;
}

async function startQueueWithRejectedCreate() {
  const queue = startQueue();
  await queue.enqueue(buildMutationInput('create', 'a', ''));
  await queue.enqueue(buildMutationInput('create', 'child', 'Child', { parentId: 'a' }));
  await queue.replay();
  return queue;
}

it('sends stored changes in order after a restart', async () => {
  isOnline = false;
  const queue = startQueue();
  await queue.enqueue(buildMutationInput('create', 'a', 'First'));
  await queue.submit(buildMutationInput('update', 'a', 'Second'));
  isOnline = true;

  await startQueue().replay();

  expect(server.writes).toEqual(['a:First', 'a:Second']);
});

it('does not send the changes of another user', async () => {
  isOnline = false;
  await startQueue('user-1').submit(buildMutationInput('create', 'a', 'First'));
  isOnline = true;

  await startQueue('user-2').replay();

  expect(server.writes).toEqual([]);
});

it('does not conflict with its own synced edit when the cache is stale', async () => {
  const baseUpdatedAt = server.writeRecord('a', 'Original').updatedAt;
  const queue = startQueue();
  await queue.submit(buildMutationInput('update', 'a', 'First', { baseUpdatedAt }));

  expect(await queue.submit(buildMutationInput('update', 'a', 'Second', { baseUpdatedAt }))).toBe('synced');
});

it('keeps the server’s version after a conflict', async () => {
  const queue = await startQueueWithConflict();

  expect([server.records.get('a')?.title, listUnsentStatuses(queue)]).toEqual(['Theirs', ['conflict']]);
});

it('applies a conflicting edit on retry', async () => {
  const queue = await startQueueWithConflict();

  await queue.retry('a');
  await queue.replay();

  expect(server.records.get('a')?.title).toBe('Mine');
});

it('sends an unrelated change past a conflict', async () => {
  const queue = await startQueueWithConflict();

  expect(await queue.submit(buildMutationInput('create', 'b', 'Unrelated'))).toBe('synced');
});

it('sends an unrelated change past a server error', async () => {
  server.faults.push('server_error', 'server_error');
  const queue = startQueue();
  await queue.submit(buildMutationInput('create', 'a', 'Failing'));

  expect(await queue.submit(buildMutationInput('create', 'b', 'Unrelated'))).toBe('synced');
});

it('holds the children of a rejected create', async () => {
  expect(listUnsentStatuses(await startQueueWithRejectedCreate())).toEqual(['rejected', 'pending']);
});

it('sends a rejected create and its children once it is corrected', async () => {
  const queue = await startQueueWithRejectedCreate();

  await queue.submit(buildMutationInput('update', 'a', 'Corrected'));

  expect(server.writes).toEqual(['a:Corrected', 'child:Child']);
});

it('discards the children of a discarded create', async () => {
  const queue = await startQueueWithRejectedCreate();

  await queue.discard('a');

  expect(listUnsentStatuses(queue)).toEqual([]);
});

it('throws an immediate rejection to the form and keeps nothing', async () => {
  const queue = startQueue();

  await expect(queue.submit(buildMutationInput('create', 'a', ''))).rejects.toMatchObject({
    fields: { title: 'This can’t be blank.' },
  });
  expect(listUnsentStatuses(queue)).toEqual([]);
});

it('treats the delete of a missing record as done', async () => {
  expect(await startQueue().submit(buildMutationInput('delete', 'a'))).toBe('synced');
});

it('refuses a change that cannot be stored', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await expect(startQueue().enqueue(buildMutationInput('create', 'a', 'First'))).rejects.toThrow('disk full');
});

it('keeps a copy of a queue in an unknown format', async () => {
  await AsyncStorage.setItem('mutation-queue:user-1', '{"version":2}');

  await startQueue().submit(buildMutationInput('create', 'a', 'First'));

  expect(await AsyncStorage.getItem('mutation-queue:user-1:unreadable')).toBe('{"version":2}');
});

it('sends the fields that a corrected create lacks as an edit after it', async () => {
  const queue = await startQueueWithRejectedCreate();
  isOnline = false;

  await queue.submit(buildMutationInput('update', 'a', '', { values: { title: 'Corrected', done: true } }));

  expect(listUnsentMutations(queue.store.getState().mutations, 'a')).toMatchObject([
    { operation: 'create', values: expect.not.objectContaining({ done: true }) },
    { operation: 'update', values: { done: true } },
  ]);
});
