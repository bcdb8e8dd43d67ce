/** A browser has no app lock. */
export default function AppLockSwitch() {
  return null;
}
