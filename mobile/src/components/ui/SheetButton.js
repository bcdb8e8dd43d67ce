import { useState } from 'react';

import Button from './Button';

/** A Button that mounts `renderSheet(closeSheet)` when pressed, so the sheet always starts empty. */
export default function SheetButton({ renderSheet, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
