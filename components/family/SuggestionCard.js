import { StyleSheet } from 'react-native';
import { openProfile } from '@/components/profile/openProfile';
import Card from '@/components/ui/Card';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import { SPACE } from '@/constants/Layout';
import { useCollegeName } from '@/hooks/useCollegeName';
import ButtonRow from './ButtonRow';

/** A proposal or recommendation. Its children are the answers, or the outcome. */
export default function SuggestionCard({ collegeId, detail, note, children }) {
  return (
    <Card style={styles.card}>
      <Row
        title={<Text variant="titleSmall">{useCollegeName(collegeId)}</Text>}
        detail={detail}
        onPress={() => openProfile(collegeId)}
      />
      {note ? <Text variant="bodyMedium">{note}</Text> : null}
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: SPACE.gap } });
