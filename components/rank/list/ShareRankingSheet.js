import { useState } from 'react';
import { View } from 'react-native';
import Row from '@/components/ui/controls/Row';
import SwitchRow from '@/components/ui/controls/SwitchRow';
import Sheet from '@/components/ui/overlays/Sheet';
import { familyPrice } from '@/core/profile/familyPrice';
import { rankingAsCsv, rankingAsText } from '@/core/ranking/share';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { shareFile } from '@/lib/device/sharing/shareFile';
import { shareText } from '@/lib/device/sharing/shareText';
import { useCatalogue } from '@/stores/catalogue';
import { showToast } from '@/stores/ui/messages';

export default function ShareRankingSheet({ view, visible, onClose }) {
  const byId = useCatalogue((state) => state.byId);
  const [aboutMe] = useAboutMe();

  const [hasPrices, setHasPrices] = useState(false);
  const priceOf = (id) =>
    hasPrices && byId[id] && !byId[id].closed
      ? familyPrice(byId[id], aboutMe)
      : null;

  function close() {
    setHasPrices(false);
    onClose();
  }

  function finish(sharing) {
    close();
    sharing.then(
      (outcome) => outcome === 'copied' && showToast('Ranking copied'),
      () => showToast('The ranking couldn’t be shared. Try again.')
    );
  }

  return (
    <Sheet visible={visible} title="Share ranking" onClose={close}>
      <View>
        <Row
          icon="chat-bubble-outline"
          title="As text"
          detail="Places, scores and weights, for a message"
          onPress={() => finish(shareText(rankingAsText(view, priceOf)))}
        />
        <Row
          icon="grid-on"
          title="As a spreadsheet (CSV)"
          detail="Adds each category’s stars"
          onPress={() =>
            finish(
              shareFile(
                'college-ranking.csv',
                rankingAsCsv(view, priceOf),
                'text/csv'
              )
            )
          }
        />
        <SwitchRow
          icon="lock-outline"
          title="Include your prices"
          detail="Private: they hint at your family’s income"
          value={hasPrices}
          onChange={setHasPrices}
        />
      </View>
    </Sheet>
  );
}
