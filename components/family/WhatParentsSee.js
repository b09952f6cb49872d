import { View } from 'react-native';
import Row from '@/components/ui/controls/Row';

export default function WhatParentsSee() {
  return (
    <View>
      <Row
        icon="visibility"
        title="They see"
        detail="Your list, visits, notes, photos, ratings and weights, and when you are on a live visit."
      />
      <Row
        icon="lock"
        title="Only you see"
        detail="Notes and photos marked “Only me”, your own questions, your reflection answers, your contacts, and About me and your prices unless you share them."
      />
      <Row
        icon="verified-user"
        title="You stay in charge"
        detail="They can add to a live visit and suggest visits and colleges, but can’t change anything of yours. You can end the link at any time."
      />
    </View>
  );
}
