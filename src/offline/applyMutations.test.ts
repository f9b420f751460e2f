import { buildMutationInput } from '@test/mutations';

import { applyMutations } from './applyMutations';
import type { MutationInput, MutationState } from './queuedMutation';

const FETCHED_AT = 1000;
const RENAME = buildMutationInput('update', 'a', 'Mine');

function listTitles(input: MutationInput, state: MutationState = { status: 'pending' }) {
  const mutation = { ...input, idempotencyKey: 'key', createdAt: 0, state };
  const records = [{ id: 'a', title: 'Server' }];
  const items = applyMutations(records, FETCHED_AT, [mutation], ({ recordId, title }) => ({
    id: recordId,
    title,
  }));
  return items.map(({ title }) => title);
}

it('shows a pending create first', () => {
  expect(listTitles(buildMutationInput('create', 'b', 'New'))).toEqual(['New', 'Server']);
});

it('does not repeat a create whose response was lost', () => {
  expect(listTitles(buildMutationInput('create', 'a', 'New'))).toEqual(['Server']);
});

it('hides a pending delete', () => {
  expect(listTitles(buildMutationInput('delete', 'a'))).toEqual([]);
});

it('shows the server’s value after a conflict', () => {
  expect(listTitles(RENAME, { status: 'conflict' })).toEqual(['Server']);
});

it('keeps showing an edit that synced after the list was fetched', () => {
  expect(listTitles(RENAME, { status: 'synced', syncedAt: 1001, updatedAt: 'v2' })).toEqual(['Mine']);
});

it('ignores an edit that synced before the list was fetched', () => {
  expect(listTitles(RENAME, { status: 'synced', syncedAt: 999, updatedAt: 'v2' })).toEqual(['Server']);
});
