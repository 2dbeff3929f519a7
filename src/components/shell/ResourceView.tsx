import type { ReactNode } from 'react';
import type { Resource } from '../../hooks/data/resource';
import { useErrorMessage } from '../../hooks/i18n/useErrorMessage';
import { ErrorState } from '../ui/ErrorState';

interface ResourceViewProps<Value> {
  resource: Resource<Value>;
  skeleton: ReactNode;
  /** A smaller error state, for a section or a sheet. */
  isCompact?: boolean;
  children: (data: Value) => ReactNode;
}

/** Renders `children` when the resource has data, and otherwise its error or `skeleton`. */
export function ResourceView<Value>({
  resource,
  skeleton,
  isCompact,
  children,
}: ResourceViewProps<Value>) {
  const getErrorMessage = useErrorMessage();

  if (resource.data !== undefined) {
    return children(resource.data);
  }
  if (resource.errorReason === undefined) {
    return skeleton;
  }
  return (
    <ErrorState
      message={getErrorMessage(resource.errorReason)}
      isOffline={resource.errorReason === 'offline'}
      isCompact={isCompact}
      onRetry={resource.refresh}
    />
  );
}
