import { StyleSheet } from 'react-native';
import Button from '@/components/ui/controls/Button';
import Notice from '@/components/ui/feedback/Notice';
import { SPACE } from '@/constants/Layout';

function noticeFor(search, onAskHome) {
  if (search.hidden) {
    const text = `Your filters hide ${search.hidden.name}.`;
    return { text, action: 'Clear filters', onPress: search.clearFilters };
  }
  if (search.sort === 'nearest' && !search.view.aboutMe.zip) {
    const text = 'Sorting by distance needs your home ZIP code.';
    return { text, action: 'Add ZIP code', onPress: onAskHome };
  }
  return { text: search.notice };
}

/** Says so when the list is not quite what was asked for. An empty list explains itself. */
export default function SearchNotice({ search, onAskHome }) {
  const { text, action, onPress } = noticeFor(search, onAskHome);
  if (!text || search.total === 0) return null;
  return (
    <Notice
      style={styles.notice}
      action={
        action && (
          <Button mode="text" compact onPress={onPress}>
            {action}
          </Button>
        )
      }
    >
      {text}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACE.gutter, marginTop: SPACE.tight },
});
