import { View } from 'react-native';
import Row from '@/components/ui/controls/Row';
import Sheet from '@/components/ui/overlays/Sheet';
import { familyPrice } from '@/core/profile/familyPrice';
import { rankingAsCsv, rankingAsText } from '@/core/ranking/share';
import { useAboutMe } from '@/hooks/colleges/useAboutMe';
import { shareFile } from '@/lib/device/sharing/shareFile';
import { shareText } from '@/lib/device/sharing/shareText';
import { useCatalogue } from '@/stores/catalogue';
import { showToast } from '@/stores/ui/messages';

export default function ShareRankingSheet({ ranking, visible, onClose }) {
  const byId = useCatalogue((state) => state.byId);
  const [aboutMe] = useAboutMe();
  const priceOf = (id) => byId[id] && familyPrice(byId[id], aboutMe);

  function finish(sharing) {
    onClose();
    sharing.then(
      (outcome) => outcome === 'copied' && showToast('Ranking copied'),
      () => showToast('The ranking couldn’t be shared. Try again.')
    );
  }

  return (
    <Sheet visible={visible} title="Share ranking" onClose={onClose}>
      <View>
        <Row
          icon="chat-bubble-outline"
          title="As text"
          detail="Places, scores and weights, for a message"
          onPress={() => finish(shareText(rankingAsText(ranking)))}
        />
        <Row
          icon="grid-on"
          title="As a spreadsheet (CSV)"
          detail="Adds each category’s stars, and your prices"
          onPress={() =>
            finish(
              shareFile(
                'college-ranking.csv',
                rankingAsCsv(ranking, priceOf),
                'text/csv'
              )
            )
          }
        />
      </View>
    </Sheet>
  );
}
