import { DRAFTS, isDraftKey, KEPT } from '@/constants/StoredKeys';
import { describeAboutMe } from '@/core/profile/aboutMe';
import { countOf } from '@/core/words';
import { groupOutbox } from '@/lib/sync/outboxRules';
import { unsavedWords } from '@/stores/actions/composer';
import { selectPhotoBatches } from '@/stores/actions/photos';

// The composer also remembers which of its fields is showing.
const holdsWork = ([key, draft]) =>
  isDraftKey(key) &&
  !key.startsWith(DRAFTS.photos('')) &&
  draft !== undefined &&
  (!key.startsWith(DRAFTS.composer('')) || unsavedWords(draft).length > 0);

/** What signing out would lose, as `{icon, title, detail}` for each kind. */
export function listOnlyHere({ items, kept }) {
  const { pending, held, failed } = groupOutbox(items);
  const chosen = selectPhotoBatches({ kept }).flatMap(({ waiting }) => waiting);
  const unsent = pending.length + chosen.length;
  const drafts = Object.entries(kept).filter(holdsWork);
  return [
    unsent > 0 && {
      icon: 'cloud-upload',
      title: `${countOf(unsent, 'item')} not uploaded yet`,
      detail: 'If kept, uploaded when you next sign in here.',
    },
    held.length > 0 && {
      icon: 'lock-clock',
      title: `${countOf(held.length, 'item')} waiting for Premium`,
      detail: 'If kept, uploaded only once you sign in here and upgrade.',
    },
    failed.length > 0 && {
      icon: 'sync-problem',
      title: `${countOf(failed.length, 'item')} that the server refused`,
      detail: 'If kept, not uploaded, but there to read or retry under Sync.',
    },
    drafts.length > 0 && {
      icon: 'edit-note',
      title: countOf(drafts.length, 'unsaved draft'),
      detail: 'If kept, there to finish when you next sign in here.',
    },
    describeAboutMe(kept[KEPT.aboutMe] ?? {}) && {
      icon: 'badge',
      title: 'About me',
      detail: 'Save it again in Settings to keep it in your account.',
    },
  ].filter(Boolean);
}
