import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ENTRY_LOOKS } from '@/components/shared/visit/entryLooks';
import PhotoViewer from '@/components/shared/visit/PhotoViewer';
import Photo from '@/components/ui/content/Photo';
import Text from '@/components/ui/content/Text';
import ChipGroup from '@/components/ui/controls/ChipGroup';
import Tappable from '@/components/ui/controls/Tappable';
import Section from '@/components/ui/layout/Section';
import { RADIUS } from '@/constants/Layout';
import { comparePhotos } from '@/core/compare/sideBySide';
import { useRecords } from '@/stores/records';
import CollegeLabel from './CollegeLabel';
import SideBySide from './SideBySide';

/** A college's first photo of a place, which opens them all. The name is beneath, so that the photos line up. */
function CollegePhotos({ name, series, entries: photos }) {
  const { colors } = useTheme();
  const [viewedId, setViewedId] = useState(null);
  const [first] = photos;
  const details = [
    first?.private && ENTRY_LOOKS.private.label,
    first?.text,
    photos.length > 1 && `${photos.length - 1} more`,
  ].filter(Boolean);
  return (
    <>
      {first ? (
        <Tappable
          accessibilityHint="Opens the photo"
          onPress={() => setViewedId(first.id)}
        >
          <Photo
            record={first}
            label={`${first.place} at ${name}`}
            style={styles.photo}
          />
        </Tappable>
      ) : (
        <View
          style={[
            styles.photo,
            styles.none,
            { backgroundColor: colors.surfaceVariant },
          ]}
        >
          <Text variant="bodyMedium" tone="muted">
            No photo
          </Text>
        </View>
      )}
      <CollegeLabel series={series} variant="labelMedium">
        {name}
      </CollegeLabel>
      {details.length > 0 && (
        <Text variant="bodySmall" tone="muted">
          {details.join(' · ')}
        </Text>
      )}
      {viewedId && (
        <PhotoViewer photos={photos} photoId={viewedId} onShow={setViewedId} />
      )}
    </>
  );
}

/** Each college's dorm, or any other place that has a photo, beside the others'. */
export default function PlacePhotos({ columns }) {
  const [chosen, setChosen] = useState(null);
  const rows = comparePhotos(
    columns,
    useRecords((state) => state.records)
  );
  const row = rows.find(({ topic }) => topic === chosen) ?? rows[0];
  if (!row) return null;
  return (
    <Section title="Photos by place">
      <ChipGroup
        label="Place to compare"
        options={rows.map(({ topic }) => ({ id: topic, label: topic }))}
        value={row.topic}
        onChange={setChosen}
      />
      <SideBySide columns={row.columns} Cell={CollegePhotos} />
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADIUS.dense },
  none: { alignItems: 'center', justifyContent: 'center' },
});
