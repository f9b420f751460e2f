import type { FetchStatus } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { type ErrorMessages, getErrorCode, getErrorMessage } from '@/api/errors';

import { EmptyState } from './EmptyState';
import { RowsSkeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  errorMessages?: ErrorMessages;
}

/** What to show for a query that has no data: loading, offline or failed. */
export function QueryFallback({ query, skeleton = <RowsSkeleton />, errorMessages }: QueryFallbackProps) {
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={CloudOff}
        iconColor="foregroundMuted"
        title="Not saved on this phone"
        message="This will load when you’re back online."
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={CircleAlert}
      iconColor="negative"
      title="This didn’t load"
      message={getErrorMessage(query.error, errorMessages)}
      action={{
        label: 'Retry',
        variant: 'secondary',
        onPress: query.refetch,
        isLoading: query.fetchStatus === 'fetching',
      }}
    />
  );
}

interface QueryBoundaryProps<Data> extends QueryFallbackProps {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders cached data even when a refetch fails, unless the server says that the record is gone. */
export function QueryBoundary<Data>({ children, ...fallbackProps }: QueryBoundaryProps<Data>) {
  const { data, error } = fallbackProps.query;
  return data === undefined || getErrorCode(error) === 'not_found' ? (
    <QueryFallback {...fallbackProps} />
  ) : (
    children(data)
  );
}
