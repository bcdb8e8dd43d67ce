/** A browser has no app lock. */
export default function AppLockGate({ children }) {
  return children;
}
