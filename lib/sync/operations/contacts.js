import { newContact } from '@/core/contacts';
import { deletion, recordEdit } from './texts';

const aboutContact = (id, records) => ({
  subject: id,
  collegeId: records.contact[id]?.collegeId,
});

/** Takes `{id, collegeId, name, title?, email?, phone?, hasCard?}`. A card is already kept under the id. */
export function addContact(fields, { user, at }) {
  const contact = newContact(fields, { userId: user.id, at });
  const { id, collegeId, name, title, email, phone, hasCard } = contact;
  return {
    subject: id,
    collegeId,
    label: hasCard ? 'Scanned card' : 'Contact',
    text: [name, title, email, phone].filter(Boolean).join('\n'),
    creates: true,
    photoField: hasCard ? 'cardMediaKey' : undefined,
    request: {
      method: 'POST',
      path: '/contacts',
      body: { id, collegeId, name, title, email, phone },
    },
    changes: [{ type: 'contact', id, record: contact }],
  };
}

/** Give only the fields that changed, so that edits from two devices merge. */
export function editContact({ id, ...fields }, context) {
  const { body, change } = recordEdit('contact', id, fields, context);
  return {
    ...aboutContact(id, context.records),
    label: 'Edited contact',
    text: Object.values(change.fields).filter(Boolean).join('\n'),
    request: { method: 'PATCH', path: `/contacts/${id}`, body },
    changes: [change],
  };
}

export const deleteContact = ({ id }, context) => ({
  ...aboutContact(id, context.records),
  label: 'Deleted contact',
  ...deletion(`/contacts/${id}`, [{ type: 'contact', id }], context),
});
