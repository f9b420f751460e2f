import { router } from 'expo-router';

import type { GetSigningStateParams } from '@/api/generated/api.schemas';

/** Identifies a record that can be signed. */
export type SubjectReference = GetSigningStateParams;

export function openSignatureRequestForm({ subjectType, subjectId }: SubjectReference): void {
  router.push({ pathname: '/signatures/new', params: { subjectType, subjectId } });
}

export function openSignatureStatus({ subjectType, subjectId }: SubjectReference): void {
  router.push({ pathname: '/signatures/status', params: { subjectType, subjectId } });
}

export function getInPersonRoute(requestId: string, signerId: string) {
  return { pathname: '/signatures/sign', params: { requestId, signerId } } as const;
}

/** The query string of routes that act on one version of a subject's file. */
export function buildVersionQuery({ subjectType, subjectId }: SubjectReference, fileId: string): string {
  return `subjectType=${subjectType}&subjectId=${subjectId}&fileId=${fileId}`;
}
