import { cloneDeep, isEqual } from 'es-toolkit';
import { createFormControl } from 'react-hook-form';
import { createStore } from 'zustand';

import { getErrorCode, isTransientError } from '@/api/errors';
import { getOfferDraft, saveOfferDraft } from '@/api/generated/api';
import type { OfferDraft, OfferTerms } from '@/api/generated/api.schemas';

import { mergeTerms } from './mergeTerms';
import { type UnsentEdits, writeUnsentEdits } from './unsentEdits';

const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 10_000;

export interface SaveState {
  hasUnsentEdits: boolean;
  error: unknown;
}

interface DraftEditorOptions {
  userId: string;
  draft: OfferDraft;
  unsentEdits: UnsentEdits | null;
  onDraftChange: (draft: OfferDraft) => void;
}

/**
 * Keeps the writer's form, the phone's storage and the server's draft in step. Each edit is stored at once
 * and sent shortly after. Requests run one at a time, and what the server fills in is merged around edits.
 */
export class DraftEditor {
  readonly form;
  readonly saveStore = createStore<SaveState>(() => ({ hasUnsentEdits: false, error: null }));

  private draft: OfferDraft;
  /** The terms that the form and the server last agreed on. */
  private baseTerms: OfferTerms;
  /** Whether the server may have terms that `baseTerms` lacks. */
  private isStale = true;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  private isStarted = false;

  constructor(private readonly options: DraftEditorOptions) {
    const { draft, unsentEdits } = options;
    this.draft = draft;
    this.baseTerms = unsentEdits?.baseTerms ?? draft.terms;
    this.form = createFormControl<OfferTerms>({ defaultValues: unsentEdits?.terms ?? draft.terms });
  }

  /** Starts saving edits. Returns a function that sends what is left and stops. */
  start(): () => Promise<void> {
    this.isStarted = true;
    const unsubscribe = this.form.subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        if (name === undefined) return;
        this.storeUnsentEdits();
        this.scheduleSave(SAVE_DELAY_MS);
      },
    });
    this.storeUnsentEdits();
    this.scheduleSave(0);
    return () => {
      this.isStarted = false;
      unsubscribe();
      clearTimeout(this.saveTimer);
      return this.saveInBackground();
    };
  }

  /** A failure shows in `saveStore`, and the edits stay in storage. */
  async saveInBackground(): Promise<void> {
    await this.enqueue(() => this.sendEdits()).catch((error: unknown) => {
      if (this.isStarted && isTransientError(error)) this.scheduleSave(RETRY_DELAY_MS);
    });
  }

  /** Reads the server's draft again, then saves. */
  refresh(): Promise<void> {
    this.isStale = true;
    return this.saveInBackground();
  }

  /** Runs a request that changes the draft on the server, after the edits before it. */
  applyChange(sendChange: () => Promise<OfferDraft>): Promise<OfferDraft> {
    return this.enqueue(async () => {
      await this.sendEdits();
      this.isStale = true;
      return this.mergeDraft(await sendChange());
    });
  }

  private enqueue(operation: () => Promise<OfferDraft>): Promise<OfferDraft> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private scheduleSave(delayMs: number): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = setTimeout(() => void this.saveInBackground(), delayMs);
  }

  private async sendEdits(): Promise<OfferDraft> {
    try {
      await this.putTerms().catch((error: unknown) => {
        if (getErrorCode(error) !== 'draft_replaced') throw error;
        this.isStale = true;
        return this.putTerms();
      });
      this.saveStore.setState({ error: null });
      return this.draft;
    } catch (error) {
      this.isStale = true;
      this.saveStore.setState({ error });
      throw error;
    }
  }

  private async putTerms(): Promise<void> {
    if (this.isStale) this.mergeDraft(await getOfferDraft(this.draft.id));
    const terms = cloneDeep(this.form.getValues());
    if (isEqual(terms, this.baseTerms)) return;
    const draft = await saveOfferDraft(this.draft.id, { terms, draftRevision: this.draft.draftRevision });
    // Not `draft.terms`: the server trims text, and the agent may be between two words.
    this.acceptDraft(draft, terms);
  }

  private mergeDraft(draft: OfferDraft): OfferDraft {
    const terms = mergeTerms(this.baseTerms, this.form.getValues(), draft.terms);
    if (!isEqual(terms, this.form.getValues())) this.form.reset(terms, { keepErrors: true });
    this.acceptDraft(draft, draft.terms);
    return draft;
  }

  private acceptDraft(draft: OfferDraft, baseTerms: OfferTerms): void {
    this.draft = draft;
    this.baseTerms = baseTerms;
    this.isStale = false;
    this.storeUnsentEdits();
    this.options.onDraftChange(draft);
  }

  private storeUnsentEdits(): void {
    const edits = { baseTerms: this.baseTerms, terms: this.form.getValues() };
    const hasUnsentEdits = !isEqual(edits.terms, edits.baseTerms);
    this.saveStore.setState({ hasUnsentEdits });
    void writeUnsentEdits(this.options.userId, this.draft.id, hasUnsentEdits ? edits : null);
  }
}
