import { StyleSheet, View } from 'react-native';
import SuggestButtons from '@/components/dashboard/SuggestButtons';
import UsesLeft from '@/components/shared/premium/UsesLeft';
import Tag from '@/components/ui/content/Tag';
import Text from '@/components/ui/content/Text';
import Notice from '@/components/ui/feedback/Notice';
import StartVisitButton from '@/components/visits/StartVisitButton';
import { READABLE_WIDTH, SPACE } from '@/constants/Layout';
import { outlivedSample } from '@/core/catalogue/college';
import { INTEREST_BY_ID } from '@/core/interest';
import { bylineOf } from '@/core/profile/identity';
import { useCanEdit } from '@/hooks/account/useUser';
import { useInterest } from '@/hooks/colleges/useInterest';
import { useHasLargeText } from '@/hooks/screen/useTextScale';
import { useCatalogue } from '@/stores/catalogue';
import InterestButtons from './InterestButtons';
import OwnPhoto from './OwnPhoto';
import ProfileScore from './ProfileScore';

function StudentsInterest({ collegeId }) {
  const [status] = useInterest(collegeId);
  const interest = INTEREST_BY_ID[status];
  return interest ? (
    <Tag
      icon={interest.icon}
      tone="primary"
      label={`Your student’s list: ${interest.label}`}
      style={styles.tag}
    />
  ) : null;
}

export default function ProfileHeader({ college, onLayout }) {
  const meta = useCatalogue((state) => state.meta);
  const canEdit = useCanEdit();
  const hasLargeText = useHasLargeText();
  const collegeId = college.id;
  return (
    <View style={styles.header} onLayout={onLayout}>
      <View style={[styles.top, hasLargeText && styles.wraps]}>
        {!hasLargeText && <OwnPhoto collegeId={collegeId} />}
        <View style={hasLargeText ? styles.wide : styles.names}>
          <Text
            variant={hasLargeText ? 'titleMedium' : 'titleLarge'}
            heading={1}
          >
            {college.name}
          </Text>
          <Text variant="bodyMedium" tone="muted">
            {bylineOf(college)}
          </Text>
          {!canEdit && <StudentsInterest collegeId={collegeId} />}
        </View>
        {hasLargeText && <OwnPhoto collegeId={collegeId} />}
        <ProfileScore collegeId={collegeId} />
      </View>
      {college.closed && (
        <Notice icon="event-busy" tone="con">
          {outlivedSample(college, meta)
            ? 'This college is from the sample. It and all its figures are invented.'
            : 'This college has closed or left the federal data. These are its last reported figures.'}
        </Notice>
      )}
      <View style={styles.actions}>
        {canEdit && !college.closed && (
          <StartVisitButton collegeId={collegeId} style={styles.action} />
        )}
        {canEdit ? (
          <InterestButtons collegeId={collegeId} />
        ) : (
          <SuggestButtons
            collegeId={collegeId}
            mode="tonal"
            compact
            style={styles.action}
          />
        )}
      </View>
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
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.wide },
  wraps: { flexWrap: 'wrap', gap: SPACE.gap },
  wide: { width: '100%' },
  names: { flex: 1 },
  tag: { marginTop: SPACE.tight },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
