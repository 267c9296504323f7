import { useState } from 'react';
import { Button } from '../common';

/** A button that shows and hides `children` below itself. */
export default function Disclosure({ children, ...button }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        look="plain"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        className="-my-2 -ml-4 self-start"
        onPress={() => setOpen(!isOpen)}
        {...button}
      />
      {isOpen && children}
    </>
  );
}
