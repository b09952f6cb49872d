import { StyleSheet } from 'react-native';
import { openVisit } from '@/components/shared/visit/openVisit';
import Photo from '@/components/ui/content/Photo';
import Tappable from '@/components/ui/controls/Tappable';
import { RADIUS } from '@/constants/Layout';
import { ownPhotoAt } from '@/core/profile/ownPhoto';
import { useRecords } from '@/stores/records';

/** The student's photo of a visited college. It opens its visit. */
export default function OwnPhoto({ collegeId }) {
  const photo = useRecords(({ records }) => ownPhotoAt(records, collegeId));
  return photo ? (
    <Tappable
      aria-label="Open the visit with this photo"
      onPress={() => openVisit(photo.visitId)}
    >
      <Photo record={photo} label="Visit photo" style={styles.photo} />
    </Tappable>
  ) : null;
}

const styles = StyleSheet.create({
  photo: { width: 60, height: 60, borderRadius: RADIUS.card },
});
