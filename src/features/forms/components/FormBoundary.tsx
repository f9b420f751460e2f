import type { ReactNode } from 'react';

import type { FormDetail } from '@/api/generated/api.schemas';
import { QueryFallback, Screen, StackHeader } from '@/components/ui';

import { useRouteFormQuery } from '../hooks/formQueries';

interface FormBoundaryProps {
  title: string;
  children: (detail: FormDetail) => ReactNode;
}

/** Shows a loading or error screen until the route's form is there. */
export function FormBoundary({ title, children }: FormBoundaryProps) {
  const query = useRouteFormQuery();
  if (query.data) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
