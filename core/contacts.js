import { ascending } from './order.js';

/** A whole contact record, from the fields given when it is created. */
export function newContact(fields, { userId, at }) {
  return {
    id: fields.id,
    userId,
    collegeId: fields.collegeId,
    name: fields.name,
    title: fields.title ?? null,
    email: fields.email ?? null,
    phone: fields.phone ?? null,
    cardMediaKey: fields.cardMediaKey ?? null,
    // Known before the upload that gives the card its key.
    hasCard: Boolean(fields.cardMediaKey ?? fields.hasCard),
    createdAt: at,
  };
}

const alphabetically = (a, b) => ascending(a.toLowerCase(), b.toLowerCase());

export const byContactName = (a, b) =>
  alphabetically(a.name, b.name) || ascending(a.id, b.id);

/** `{collegeId, name, contacts}` for each college, all in order of name. */
export function groupContacts(contacts, nameOfCollege) {
  const groups = new Map();
  for (const contact of [...contacts].sort(byContactName)) {
    const { collegeId } = contact;
    if (!groups.has(collegeId)) {
      const name = nameOfCollege(collegeId);
      groups.set(collegeId, { collegeId, name, contacts: [] });
    }
    groups.get(collegeId).contacts.push(contact);
  }
  return [...groups.values()].sort((a, b) => alphabetically(a.name, b.name));
}

/** A bare US number gains its punctuation. Any other stays as it was typed. */
export const formatPhone = (phone) =>
  phone.replace(/^(\d{3})(\d{3})(\d{4})(?=$| ext\. )/, '($1) $2-$3');

/** An extension is dialed after a pause, and never as part of the number. */
export function callLink(phone) {
  const [number, ...rest] = phone.split(/(?<=\d\D*)(?:ext|x|#|,)/i);
  const extension = rest.join('').replace(/\D/g, '');
  const plus = number.trim().startsWith('+') ? '+' : '';
  return `tel:${plus}${number.replace(/\D/g, '')}${extension && `,${extension}`}`;
}

export const emailLink = (email) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** A contact, or what a card said, as the text of a form's fields. */
export const contactFormValues = ({ name, title, email, phone }) => ({
  name: name ?? '',
  title: title ?? '',
  email: email ?? '',
  phone: formatPhone(phone ?? ''),
});

/**
 * The form's fields after a card is read into it. `before` is the last reading,
 * so whatever differs from that was typed, and stays. A blank replaces nothing.
 */
export function withCardRead(typed, before, reading) {
  const fields = Object.entries(reading).map(([name, read]) => {
    const [value, readBefore] = [typed[name] ?? '', before[name] ?? ''];
    const isTyped = value.trim() !== '' && value !== readBefore;
    return [name, isTyped || !read || read === readBefore ? value : read];
  });
  return Object.fromEntries(fields);
}
