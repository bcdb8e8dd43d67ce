import { useState } from 'react';

/**
 * Mounts `children` once the device's copies of `lists` have been read, so that the home screen
 * renders once, with its rows. They stay mounted when a list reads its copy again.
 */
export default function CacheGate({ lists, children }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && !lists.some((list) => list.isReadingCache)) setIsOpen(true);
  return isOpen ? children : null;
}
