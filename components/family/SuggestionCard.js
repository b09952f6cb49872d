import { StyleSheet } from 'react-native';
import { openProfile } from '@/components/shared/college/openProfile';
import Text from '@/components/ui/content/Text';
import Row from '@/components/ui/controls/Row';
import ButtonRow from '@/components/ui/layout/ButtonRow';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { useCollegeName } from '@/hooks/colleges/useCollegeName';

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
