import { ErrorBoundary } from '../components/common';

/** A navigator's `screenLayout`: a screen that fails takes no other with it. */
export const guarded = ({ children }) => (
  <ErrorBoundary>{children}</ErrorBoundary>
);
