import { useState } from 'react';
import { PLACE_OPTIONS } from '@/components/shared/visit/entryLooks';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import Sheet from '@/components/ui/overlays/Sheet';
import { placed } from '@/core/visits/campusPlaces';
import { useRecord } from '@/hooks/records/useRecordsOf';
import { editEntry } from '@/stores/actions/entries';
import DockButton from './DockButton';

/** Gives the photo just taken a place. The row of places above stays for beginning a note. */
export default function PhotoPlaceButton({ photoId }) {
  const photo = useRecord('entry', photoId);
  const [isOpen, setIsOpen] = useState(false);
  if (!photo) return null;

  function choose(place) {
    setIsOpen(false);
    editEntry(photo, placed(photo, place));
  }

  return (
    <>
      <DockButton
        icon="place"
        label={photo.place ? `Of: ${photo.place}` : 'Add a place'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title="What is this a photo of?"
        onClose={() => setIsOpen(false)}
      >
        <ChipGroup
          label="Photo’s place"
          options={PLACE_OPTIONS}
          value={photo.place ?? null}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}
