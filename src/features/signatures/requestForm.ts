/** The form that asks for signatures, and its conversion to the API's request. */
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  type SignatureSubject,
  type SignerInput,
  SignerMethod,
  type SignerPosition,
  SignerRole,
} from '@/api/generated/api.schemas';
import { emailSchema, optionalTextSchema } from '@/lib/validation';

const signerChoiceSchema = z
  .object({
    role: z.enum(SignerRole),
    index: z.number(),
    name: z.string(),
    isRequired: z.boolean(),
    isSelected: z.boolean(),
    method: z.enum(SignerMethod),
    email: z.string().trim(),
  })
  .superRefine(({ isSelected, method, email }, context) => {
    if (!isSelected || (method === 'in_person' && email === '')) return;
    const message = emailSchema.safeParse(email).error?.issues[0]?.message;
    if (message) context.addIssue({ code: 'custom', path: ['email'], message });
  });

export const requestFormSchema = z.object({
  signers: z.array(signerChoiceSchema),
  addedPositions: z.array(z.custom<SignerPosition>()),
  message: optionalTextSchema,
});

export type RequestFormValues = z.input<typeof requestFormSchema>;
export type RequestFormControl = Control<RequestFormValues, unknown, z.output<typeof requestFormSchema>>;

/** Selects whoever has to sign, or else the clients. The agent who holds the phone signs on it. */
export function buildDefaultValues(subject: SignatureSubject, userEmail: string): RequestFormValues {
  const hasRequiredSigners = subject.signers.some((signer) => signer.isRequired);
  const clientRole = subject.signers.find(({ role }) => role === 'buyer' || role === 'seller')?.role;
  return {
    signers: subject.signers.map((signer) => ({
      ...signer,
      isSelected: hasRequiredSigners ? signer.isRequired : signer.role === clientRole,
      method: signer.email && signer.email !== userEmail ? 'link' : 'in_person',
      email: signer.email ?? '',
    })),
    addedPositions: [],
    message: '',
  };
}

export function listSelectedSigners(signers: RequestFormValues['signers']): SignerInput[] {
  return signers
    .filter((signer) => signer.isSelected)
    .map(({ role, index, name, method, email }) => ({ role, index, name, method, email: email || null }));
}
