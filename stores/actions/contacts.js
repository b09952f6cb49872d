import { DRAFTS } from '@/constants/StoredKeys';
import { contactFormValues, withCardRead } from '@/core/contacts';
import { changedFields } from '@/core/records';
import { newId } from '@/lib/device/newId';
import { compressPhoto } from '@/lib/device/photos/compressPhoto';
import { discardPicture } from '@/lib/device/storage/temporaryFiles';
import { scanCard } from '@/lib/scanCard';
import * as operations from '@/lib/sync/operations/contacts';
import { requestAllowance } from '@/stores/premium/allowance';
import { keep, useRecords, workspace, write } from '@/stores/records';
import { askToConfirm } from '@/stores/ui/messages';

/** A new contact's draft holds the form's fields, and once a card is read, its `cardId` and that `reading`. */
async function replaceDraft(collegeId, draft) {
  const key = DRAFTS.newContact(collegeId);
  const { kept, records } = useRecords.getState();
  const cardId = kept[key]?.cardId;
  keep(key, draft);
  if (cardId && !records.contact[cardId])
    await workspace()?.photos.remove(cardId);
}

/**
 * Reads a picture into the college's draft, around whatever was typed there.
 * Resolves to 'read' or 'readAround'; or to 'junk', 'notPicture', 'unsaved' or
 * 'failed', which leave the draft alone and so spend no free scan.
 */
export async function scanIntoDraft(college, uri) {
  const opened = workspace();
  let failure = 'notPicture';
  try {
    const photo = await compressPhoto(uri);
    failure = 'failed';
    const scan = await scanCard(photo, college.name);
    if (!scan) return 'junk';
    // The account can be signed out while a card is being read.
    if (workspace() !== opened) return 'failed';

    failure = 'unsaved';
    const cardId = newId();
    await opened.photos.keep(cardId, scan.photo);
    const draft =
      useRecords.getState().kept[DRAFTS.newContact(college.id)] ?? {};
    const reading = contactFormValues(scan.card);
    const fields = withCardRead(draft, draft.reading ?? {}, reading);
    await replaceDraft(college.id, { ...fields, cardId, reading });
    return changedFields(reading, fields) ? 'readAround' : 'read';
  } catch (error) {
    console.warn(error);
    return failure;
  } finally {
    discardPicture(uri);
  }
}

export async function discardContactDraft(collegeId) {
  const agreed = await askToConfirm({
    title: 'Discard this contact?',
    message: 'It hasn’t been saved.',
    confirmLabel: 'Discard contact',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
  if (agreed) await replaceDraft(collegeId, undefined);
  return agreed;
}

export async function addContact(collegeId, details, cardId) {
  if (cardId && !requestAllowance('cardScan')) return false;
  return write(operations.addContact, {
    ...details,
    id: cardId ?? newId(),
    collegeId,
    hasCard: Boolean(cardId),
  });
}

export async function editContact(contact, details) {
  const changed = changedFields(contact, details);
  return (
    !changed || write(operations.editContact, { id: contact.id, ...changed })
  );
}

export async function deleteContact({ id, name, hasCard }) {
  const agreed = await askToConfirm({
    title: 'Delete this contact?',
    message: `The details of ${name} go for good${hasCard ? ', with the image of the card' : ''}.`,
    confirmLabel: 'Delete contact',
    destructive: true,
  });
  const isDeleted = agreed && (await write(operations.deleteContact, { id }));
  if (isDeleted) keep(DRAFTS.contact(id), undefined);
  return isDeleted;
}
