import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ApiError } from '@/services/api/errors';

import { ErrorState } from './ErrorState';
import { Loading } from './Loading';

interface Props<Value> {
  query: UseQueryResult<Value>;
  children: (value: Value) => ReactNode;
}

/** Draws its children once the query has a value, and keeps them if only a refresh fails. */
export function Loaded<Value>({ query, children }: Props<Value>): ReactNode {
  const { data, error, refetch } = query;
  const isGone = error instanceof ApiError && error.status === 404;
  if (data !== undefined && !isGone) return children(data);
  if (error) return <ErrorState error={error} onRetry={() => refetch()} />;
  return <Loading />;
}
