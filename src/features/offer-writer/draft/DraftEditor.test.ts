import { waitFor } from '@testing-library/react-native';

import type { OfferDraft, OfferTerms } from '@/api/generated/api.schemas';
import { mockError, mockNetworkError, mockResponse } from '@test/api';

import { DraftEditor } from './DraftEditor';
import { readUnsentEdits, type UnsentEdits } from './unsentEdits';

const DRAFT_PATH = '/offers/offer-1/draft';
const BASE_TERMS = { priceCents: 485_000_00, earnestHolder: '', property: { address: null, city: null } };

function buildTerms(changes: object = {}) {
  return { ...BASE_TERMS, ...changes } as OfferTerms;
}

function buildDraft(changes: object = {}, draftRevision = 1) {
  return { id: 'offer-1', draftRevision, terms: buildTerms(changes) } as OfferDraft;
}

let stopEditor: () => Promise<void>;

async function startEditor({ serverDraft = buildDraft(), unsentEdits = null as UnsentEdits | null } = {}) {
  mockResponse('get', DRAFT_PATH, serverDraft);
  const saveRequests = mockResponse('put', DRAFT_PATH, buildDraft());
  const editor = new DraftEditor({
    userId: 'user-1',
    draft: buildDraft(),
    unsentEdits,
    onDraftChange: jest.fn(),
  });
  stopEditor = editor.start();
  await editor.saveInBackground();
  return { editor, form: editor.form, saveRequests };
}

describe('DraftEditor', () => {
  afterEach(() => stopEditor());

  it('sends an edit without being asked', async () => {
    const { form, saveRequests } = await startEditor();

    form.setValue('priceCents', 492_500_00);

    await waitFor(() => expect(saveRequests[0]?.body).toMatchObject({ terms: { priceCents: 492_500_00 } }));
  });

  it('keeps an edit in storage while the server is unreachable', async () => {
    const { editor, form } = await startEditor();
    mockNetworkError('put', DRAFT_PATH);

    form.setValue('priceCents', 492_500_00);
    await editor.saveInBackground();

    expect((await readUnsentEdits('user-1', 'offer-1'))?.terms.priceCents).toBe(492_500_00);
  });

  it('removes an edit from storage once the server has it', async () => {
    const { editor, form } = await startEditor();

    form.setValue('priceCents', 492_500_00);
    await editor.saveInBackground();

    expect(await readUnsentEdits('user-1', 'offer-1')).toBeNull();
  });

  it('sends stored edits together with what another device changed', async () => {
    const { saveRequests } = await startEditor({
      serverDraft: buildDraft({ earnestHolder: 'North Star Title' }),
      unsentEdits: { baseTerms: buildTerms(), terms: buildTerms({ priceCents: 492_500_00 }) },
    });

    expect(saveRequests[0]?.body).toMatchObject({
      terms: { priceCents: 492_500_00, earnestHolder: 'North Star Title' },
    });
  });

  it('does not overwrite what was typed while a prefill was under way', async () => {
    const { editor, form } = await startEditor();

    await editor.applyChange(async () => {
      form.setValue('property.address', '218 Orchard St, Unit 2');
      return buildDraft({ property: { address: '218 Orchard Street', city: 'Minneapolis' } });
    });

    expect(form.getValues('property')).toEqual({ address: '218 Orchard St, Unit 2', city: 'Minneapolis' });
  });

  it('keeps a trailing space that the server trims', async () => {
    const { editor, form } = await startEditor();
    mockResponse('put', DRAFT_PATH, buildDraft({ earnestHolder: 'North' }));

    form.setValue('earnestHolder', 'North ');
    await editor.saveInBackground();

    expect(form.getValues('earnestHolder')).toBe('North ');
  });

  it('saves on top of a draft that was replaced', async () => {
    const { editor, form } = await startEditor();
    mockResponse('get', DRAFT_PATH, buildDraft({ priceCents: 500_000_00 }, 2));
    const saveRequests = mockError('put', DRAFT_PATH, 409, 'draft_replaced');

    form.setValue('earnestHolder', 'North Star Title');
    await editor.saveInBackground();

    expect(saveRequests[1]?.body).toMatchObject({
      draftRevision: 2,
      terms: { priceCents: 500_000_00, earnestHolder: 'North Star Title' },
    });
  });
});
