import { StyleSheet } from 'react-native';
import Text from '@/components/ui/content/Text';
import Card from '@/components/ui/layout/Card';
import Section from '@/components/ui/layout/Section';
import { SPACE } from '@/constants/Layout';
import { whereInWords, moreLikeThis } from '@/core/profile/peers';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCatalogue } from '@/stores/catalogue';
import LinkRow from './blocks/LinkRow';
import Paged from './blocks/Paged';

export default function MoreLikeThis({ college }) {
  const byId = useCatalogue((state) => state.byId);
  const [aboutMe] = useAboutMe();
  const similar = moreLikeThis(college);
  const peers = similar?.peers.filter(({ id }) => byId[id]) ?? [];
  if (peers.length === 0) return null;

  return (
    <Section title="More like this">
      <Text variant="bodyMedium" tone="muted">
        {similar.caption}
      </Text>
      <Card style={styles.card}>
        <Paged
          items={peers}
          first={5}
          step={20}
          draw={({ id, why }) => (
            <LinkRow
              key={id}
              collegeId={id}
              label={byId[id].name}
              detail={`${whereInWords(byId[id], aboutMe)}\n${why}`}
            />
          )}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.tight },
});
