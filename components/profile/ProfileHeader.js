import { StyleSheet, View } from 'react-native';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import Tag from '@/components/ui/content/Tag';
import Text from '@/components/ui/content/Text';
import Notice from '@/components/ui/feedback/Notice';
import VisitButtons from '@/components/visits/VisitButtons';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { outlivedSample } from '@/core/catalogue/college';
import { identityOf } from '@/core/profile/identity';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useCatalogue } from '@/stores/catalogue';
import InterestButtons from './InterestButtons';
import ProfileActions from './ProfileActions';
import ProfileScore from './ProfileScore';

export default function ProfileHeader({ college, onLayout }) {
  const { place, kind, designations } = identityOf(college);
  const meta = useCatalogue((state) => state.meta);
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.header} onLayout={onLayout}>
      <View style={hasLargeText ? styles.stacked : styles.top}>
        <View style={hasLargeText ? styles.wide : styles.names}>
          <Text
            variant={hasLargeText ? 'titleMedium' : 'headlineSmall'}
            heading={1}
          >
            {college.name}
          </Text>
          <Text variant="bodyMedium" tone="muted">
            {place}
          </Text>
          <Text variant="bodyMedium" tone="muted">
            {kind}
          </Text>
        </View>
        <ProfileScore collegeId={college.id} />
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
          {outlivedSample(college, meta)
            ? 'This college is from the sample. It and all its figures are invented.'
            : 'This college has closed or left the federal data. These are its last reported figures.'}
        </Notice>
      )}
      <InterestButtons collegeId={college.id} />
      {!college.closed && <VisitButtons collegeId={college.id} />}
      <ProfileActions college={college} />
      <UsesLeft limit="profileView" />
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
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.wide,
    paddingBottom: SPACE.tight,
  },
  stacked: { alignItems: 'flex-start', gap: SPACE.gap },
  wide: { alignSelf: 'stretch' },
  names: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.gap },
});
