import { entriesOf, isPhoto } from '../visits/digest.js';
import { arrangeVisits } from '../visits/states.js';

/** The student's first photo from their latest visit that has one, else a parent's. */
export function ownPhotoAt(records, collegeId) {
  const visits = Object.values(records.visit).filter(
    (visit) => visit.collegeId === collegeId
  );
  const photos = arrangeVisits(visits).begun.flatMap(({ id }) =>
    entriesOf(records, id).filter(isPhoto)
  );
  return photos.find(({ authorRole }) => authorRole === 'student') ?? photos[0];
}
