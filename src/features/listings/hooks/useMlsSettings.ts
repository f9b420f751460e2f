import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  createMlsConnection,
  deleteMlsConnection,
  getMlsConnection,
  linkUnlinkedMlsMembers,
  listDocumentRules,
  listMlsConnections,
  listMlsMembers,
  replaceDocumentRules,
  runMlsConnectionTest,
  updateMlsConnection,
  updateMlsMember,
} from '@/api/generated/api';
import type {
  DocumentRule,
  MlsConnection,
  MlsConnectionInput,
  MlsMemberInput,
} from '@/api/generated/api.schemas';
import { usePagedQuery } from '@/api/usePagedQuery';

const mlsKeys = {
  connections: ['mls', 'connections'],
  connection: (connectionId: string) => ['mls', 'connection', connectionId],
  allMembers: ['mls', 'members'],
  members: (search: string) => ['mls', 'members', search],
  documentRules: ['mls', 'document-rules'],
};

export function useMlsConnectionsQuery() {
  return usePagedQuery(mlsKeys.connections, (cursor) => listMlsConnections({ cursor }));
}

export function useMlsConnectionQuery(connectionId: string) {
  return useQuery({
    queryKey: mlsKeys.connection(connectionId),
    queryFn: () => getMlsConnection(connectionId),
  });
}

function useConnectionMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<MlsConnection>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(connection) {
      queryClient.setQueryData(mlsKeys.connection(connection.id), connection);
      void queryClient.invalidateQueries({ queryKey: mlsKeys.connections });
      void queryClient.invalidateQueries({ queryKey: mlsKeys.allMembers });
    },
  });
}

/** Creates a connection when `connectionId` is undefined. */
export function useSaveMlsConnectionMutation(connectionId: string | undefined) {
  return useConnectionMutation((input: MlsConnectionInput) =>
    connectionId ? updateMlsConnection(connectionId, input) : createMlsConnection(input),
  );
}

export function useTestMlsConnectionMutation(connectionId: string) {
  return useConnectionMutation(() => runMlsConnectionTest(connectionId));
}

export function useLinkUnlinkedMembersMutation(connectionId: string) {
  return useConnectionMutation(() => linkUnlinkedMlsMembers(connectionId));
}

export function useDeleteMlsConnectionMutation(connectionId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteMlsConnection(connectionId),
    onSuccess() {
      void queryClient.invalidateQueries({ queryKey: mlsKeys.connections });
      void queryClient.invalidateQueries({ queryKey: mlsKeys.allMembers });
    },
  });
}

export function useMlsMembersQuery(search: string) {
  return usePagedQuery(mlsKeys.members(search), (cursor) => listMlsMembers({ search, cursor }), {
    meta: { persist: search === '' },
  });
}

export function useUpdateMlsMemberMutation(userId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: MlsMemberInput) => updateMlsMember(userId, input),
    // The member may be the signed-in one, whose profile shows the member ID.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

export function useDocumentRulesQuery() {
  return useQuery({ queryKey: mlsKeys.documentRules, queryFn: () => listDocumentRules() });
}

export function useReplaceDocumentRulesMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (rules: DocumentRule[]) => replaceDocumentRules({ rules }),
    onSuccess: (ruleList) => queryClient.setQueryData(mlsKeys.documentRules, ruleList),
  });
}
