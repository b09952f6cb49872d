import { StyleSheet, View } from 'react-native';
import Notice from '@/components/ui/Notice';
import Tag from '@/components/ui/Tag';
import Text from '@/components/ui/Text';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { identityOf } from '@/core/profile/identity';
import InterestButtons from './InterestButtons';
import ProfileActions from './ProfileActions';

export default function ProfileHeader({ college, onLayout }) {
  const { place, kind, designations } = identityOf(college);
  return (
    <View style={styles.header} onLayout={onLayout}>
      <View style={styles.names}>
        <Text variant="headlineSmall" heading={1}>
          {college.name}
        </Text>
        <Text variant="bodyMedium" tone="muted">
          {place} · {kind}
        </Text>
      </View>
      {designations.length > 0 && (
        <View style={styles.tags}>
          {designations.map((label) => (
            <Tag key={label} label={label} />
          ))}
        </View>
      )}
      {college.closed && (
        <Notice icon="event-busy" tone="con">
          This college has closed or left the federal data. These are its last
          reported figures.
        </Notice>
      )}
      <InterestButtons collegeId={college.id} />
      <ProfileActions college={college} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...READABLE_WIDTH,
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.tight,
  },
  names: { gap: 2, paddingBottom: SPACE.tight },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
});
