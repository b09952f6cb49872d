import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Row from '@/components/ui/controls/Row';
import Card from '@/components/ui/layout/Card';
import { SPACE } from '@/constants/Layout';
import { whosePrice } from '@/core/prices/typedPrice';
import { capitalize } from '@/core/profile/phrases';
import { useCanEdit } from '@/hooks/account/useUser';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { useCollege } from '@/hooks/colleges/useCollege';
import { useRecord } from '@/hooks/records/useRecordsOf';
import PriceSheet from './PriceSheet';
import PriceSums from './PriceSums';

/** The price that the student typed for a college, or the way to type one. A parent only reads it. */
export default function OwnPrice({ collegeId }) {
  const canEdit = useCanEdit();
  const [aboutMe] = useAboutMe();
  const college = useCollege(collegeId);
  const price = useRecord('price', collegeId);
  const [isTyping, setIsTyping] = useState(false);
  const type = () => setIsTyping(true);
  if (!college) return null;

  return (
    <>
      {price && (
        <Card>
          <View style={styles.head}>
            <Text variant="titleSmall" heading={3} style={styles.title}>
              {capitalize(whosePrice(price, aboutMe))}
            </Text>
            {canEdit && (
              <Button
                mode="text"
                compact
                aria-label="Edit your price"
                onPress={type}
                style={styles.edit}
              >
                Edit
              </Button>
            )}
          </View>
          <PriceSums price={price} college={college} />
        </Card>
      )}
      {!price && canEdit && !college.closed && (
        <Row
          icon="request-quote"
          title="Add your real price"
          detail="From an aid offer or the college’s calculator"
          onPress={type}
        />
      )}
      <PriceSheet
        collegeId={collegeId}
        visible={isTyping}
        onClose={() => setIsTyping(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.wide },
  title: { flex: 1 },
  edit: { margin: -SPACE.wide },
});
