import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import Text from '@/components/ui/content/Text';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import ButtonRow from '@/components/ui/layout/ButtonRow';
import Card from '@/components/ui/layout/Card';
import Sheet from '@/components/ui/overlays/Sheet';
import { countOf } from '@/core/words';
import { discardStranded, strandedDrafts } from '@/stores/actions/drafts';
import { useRecords } from '@/stores/records';
import { showToast } from '@/stores/ui/messages';

const copy = ({ text }) =>
  setStringAsync(text).then((isCopied) =>
    showToast(
      isCopied ? 'Copied. Paste it anywhere.' : 'That couldn’t be copied.'
    )
  );

function DraftCards() {
  return strandedDrafts(useRecords()).map((draft) => (
    <Card key={draft.key}>
      <Text variant="bodyMedium" tone="muted">
        {draft.reason} This hadn’t been saved:
      </Text>
      <Text selectable>{draft.text}</Text>
      <ButtonRow>
        <Button
          mode="outlined"
          compact
          icon="content-copy"
          onPress={() => copy(draft)}
        >
          Copy
        </Button>
        <Button
          mode="text"
          compact
          destructive
          onPress={() => discardStranded(draft)}
        >
          Discard
        </Button>
      </ButtonRow>
    </Card>
  ));
}

function StrandedNotice({ count, style }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        icon="edit-note"
        style={style}
        action={
          <Button mode="text" compact onPress={() => setIsOpen(true)}>
            Review
          </Button>
        }
      >
        {countOf(count, 'unsaved draft')}
      </Notice>
      <Sheet
        visible={isOpen}
        title="Unsaved drafts"
        onClose={() => setIsOpen(false)}
      >
        <DraftCards />
      </Sheet>
    </>
  );
}

/** Hands back words that were being typed into something that has since gone. */
export default function StrandedDrafts({ style }) {
  const count = useRecords((state) => strandedDrafts(state).length);
  return count > 0 && <StrandedNotice count={count} style={style} />;
}
