import { OFFLINE_ERROR } from '../../api/AppError';
import { useIsOnline } from '../../hooks/server/useIsOnline';
import LoadError from './LoadError';
import Skeleton from './Skeleton';

/** A skeleton while data can arrive, and an explanation while it cannot. */
export default function LoadingState({ compact, ...skeletonProps }) {
  const isOnline = useIsOnline();
  if (isOnline) return <Skeleton {...skeletonProps} />;
  return <LoadError error={OFFLINE_ERROR} compact={compact} />;
}
