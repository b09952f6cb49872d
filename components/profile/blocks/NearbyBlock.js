import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/Layout';
import { INTEREST_BY_ID } from '@/core/interest';
import { distanceInWords, sameTrip, TRIP_MILES } from '@/core/profile/nearby';
import { useCatalogue } from '@/stores/catalogue';
import { useRecords } from '@/stores/records';
import BlockCard from './BlockCard';
import LinkRow from './LinkRow';
import Paged from './Paged';

export default function NearbyBlock({ college }) {
  const colleges = useCatalogue((state) => state.colleges);
  const list = useRecords((state) => state.records.listEntry);
  const near = sameTrip(college, colleges, (id) => list[id]?.status);

  return (
    <BlockCard
      title="See on the same trip"
      caption={
        near.length > 0
          ? `Saved colleges and others of this level, within ${TRIP_MILES} miles in a straight line.`
          : `No other college of this level is within ${TRIP_MILES} miles.`
      }
    >
      {near.length > 0 && (
        <View style={styles.rows}>
          <Paged
            items={near}
            first={5}
            step={10}
            draw={({ college: other, meters, status }) => (
              <LinkRow
                key={other.id}
                collegeId={other.id}
                label={other.name}
                icon={INTEREST_BY_ID[status]?.icon}
                detail={[
                  INTEREST_BY_ID[status]?.label,
                  distanceInWords(meters),
                  other.city,
                ]
                  .filter(Boolean)
                  .join(' · ')}
              />
            )}
          />
        </View>
      )}
    </BlockCard>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -SPACE.gap } });
