import { useState } from 'react';
import Text from '@/components/ui/content/Text';
import IconButton from '@/components/ui/controls/IconButton';
import Notice from '@/components/ui/feedback/Notice';
import Sheet from '@/components/ui/overlays/Sheet';

const TITLE = 'How to get the real colleges';

/** Says that the server has only the sample, and what to do about it. */
export default function SampleNotice({ isBrief, style }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        icon="science"
        style={style}
        action={
          <IconButton
            icon="help-outline"
            label={TITLE}
            onPress={() => setIsOpen(true)}
          />
        }
      >
        {isBrief ? 'Sample data' : 'Sample data: invented colleges.'}
      </Notice>
      <Sheet visible={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <Text>
          This server doesn’t have the US Department of Education’s college
          files yet.
        </Text>
        <Text>
          Whoever runs it should connect it to the internet and start it again.
          It then downloads roughly 60&nbsp;MB. If that fails, it prints which
          files to save by hand, and where.
        </Text>
        <Text>
          The real colleges appear the next time you open the app. Your notes
          stay, and visits to invented colleges stop counting against the free
          plan.
        </Text>
      </Sheet>
    </>
  );
}
