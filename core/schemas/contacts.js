import { z } from 'zod';
import { textFieldsOf } from '../records.js';
import { collegeId, email, mediaKey, text, textEdit, uuid } from './fields.js';

const MAX_NAME_LENGTH = 100;
const MAX_TITLE_LENGTH = 150;
const MAX_PHONE_LENGTH = 40;
const FEWEST_PHONE_DIGITS = 7;

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** A field left blank is stored as null. */
const optional = (schema) =>
  z
    .preprocess((value) => (isBlank(value) ? null : value), schema.nullable())
    .optional();

const phone = text('A phone number', { max: MAX_PHONE_LENGTH }).refine(
  (value) => value.replace(/\D/g, '').length >= FEWEST_PHONE_DIGITS,
  'Enter a phone number like (802) 555-0114.'
);

/** What the form holds. */
export const contactDetails = z.object({
  name: text('The name', { min: 1, max: MAX_NAME_LENGTH }),
  title: optional(text('The title', { max: MAX_TITLE_LENGTH })),
  email: optional(email),
  phone: optional(phone),
});

export const contactCreation = contactDetails.extend({
  id: uuid,
  collegeId,
  cardMediaKey: mediaKey.nullish(),
});

export const contactEdit = textEdit(
  contactDetails.partial().shape,
  textFieldsOf('contact')
);
