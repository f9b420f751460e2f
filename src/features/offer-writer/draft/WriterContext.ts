import { createContext, use } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { OfferDraft, OfferTerms } from '@/api/generated/api.schemas';

import type { StepName } from '../steps';
import type { DraftEditor } from './DraftEditor';

export interface Writer {
  /** The server's review of the last saved terms. The terms being typed are in `form`. */
  draft: OfferDraft;
  form: UseFormReturn<OfferTerms>;
  editor: DraftEditor;
  /** The field that a finding on Review jumped to. */
  targetField: string | null;
  /** Opens a step from Review, and returns there afterwards. */
  editStep: (stepName: StepName, field?: string) => void;
}

export const WriterContext = createContext<Writer | null>(null);

export function useWriter(): Writer {
  const writer = use(WriterContext);
  if (!writer) throw new Error('useWriter was called outside WriterContext');
  return writer;
}
