import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import HeaderTitle from '@/components/frame/HeaderTitle';
import Icon from '@/components/ui/content/Icon';
import ChoiceRows from '@/components/ui/controls/ChoiceRows';
import Row from '@/components/ui/controls/Row';
import Tappable from '@/components/ui/controls/Tappable';
import Sheet from '@/components/ui/overlays/Sheet';
import { MAX_STUDENTS } from '@/core/family';
import { useLinks } from '@/hooks/family/useLinks';
import { chooseLink, endLink } from '@/stores/actions/family';
import { showToast } from '@/stores/ui/messages';
import CodeForm from './CodeForm';

/** The Dashboard's title: the student's name, which opens the list of students. */
export default function StudentSwitcher({ link }) {
  const { active } = useLinks();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { studentName } = link;

  function choose(id) {
    chooseLink(id);
    close();
  }

  function confirmSent() {
    close();
    showToast('Request sent. Your student approves it in Family.');
  }

  function stopFollowing() {
    close();
    endLink(link, {
      title: `Stop following ${studentName}?`,
      message: 'To follow them again, you will need a new code.',
      confirmLabel: 'Stop following',
    });
  }

  return (
    <>
      <Tappable
        aria-label={`${studentName}, switch student`}
        onPress={() => setSheet('students')}
        style={styles.title}
      >
        <HeaderTitle style={styles.name}>{studentName}</HeaderTitle>
        <Icon name="expand-more" size={24} tone="primary" />
      </Tappable>
      <Sheet visible={sheet === 'students'} title="Students" onClose={close}>
        <View>
          <ChoiceRows
            label="Student"
            options={active.map(({ id, studentName: label }) => ({
              id,
              label,
              icon: 'person',
            }))}
            value={link.id}
            onChange={choose}
          />
          <Row
            icon="person-add"
            title="Link a student"
            detail={`Following ${active.length} of ${MAX_STUDENTS}`}
            onPress={() => setSheet('code')}
          />
          <Row
            icon="link-off"
            title={`Stop following ${studentName}`}
            destructive
            trailing={null}
            onPress={stopFollowing}
          />
        </View>
      </Sheet>
      <Sheet visible={sheet === 'code'} title="Link a student" onClose={close}>
        <CodeForm onSent={confirmSent} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
});
