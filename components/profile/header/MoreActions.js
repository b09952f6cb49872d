import { useState } from 'react';
import IconButton from '@/components/ui/controls/IconButton';
import { useHasOpened } from '@/hooks/screen/useHasOpened';
import ActionsSheet from './ActionsSheet';

/** In the screen's own header, so that it stays in reach once the name has scrolled away. */
export default function MoreActions({ college }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-vert"
        label="More actions"
        onPress={() => setIsOpen(true)}
      />
      {useHasOpened(isOpen) && (
        <ActionsSheet
          college={college}
          visible={isOpen}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
