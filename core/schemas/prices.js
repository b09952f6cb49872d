import { z } from 'zod';
import { formatMoney } from '../format.js';
import { MOST_DOLLARS, readAmount } from '../money.js';
import { afterOwnGrants, PRICE_SOURCES } from '../prices/typedPrice.js';
import { edit, oneOf, wholeNumber } from './fields.js';

const SOURCE_IDS = PRICE_SOURCES.map(({ id }) => id);

/** The fields of the stored record, in whole dollars a year. */
export const priceFields = () => ({
  source: oneOf('The source', SOURCE_IDS),
  cost: wholeNumber('The cost', 0, MOST_DOLLARS),
  grants: wholeNumber('The total of grants', 0, MOST_DOLLARS),
  loans: wholeNumber('The total of loans', 0, MOST_DOLLARS),
});

function checkSums(price, context) {
  const refuse = (field, message) =>
    context.addIssue({ code: 'custom', path: [field], message });
  const left = afterOwnGrants(price);
  if (left < 0) {
    refuse(
      'grants',
      'Grants can’t be more than the cost. For an award over several years, type one year’s share.'
    );
  } else if (price.loans > left) {
    refuse(
      'loans',
      `Loans can’t be more than the ${formatMoney(left)} left after grants.`
    );
  }
}

export const priceEdit = edit(priceFields()).superRefine(checkSums);

/** A blank is zero, unless there is a message for it. */
const typedAmount = (ifBlank) =>
  z.string().transform((text, context) => {
    const { amount, error } = readAmount(text);
    const problem = error ?? (amount === null && ifBlank);
    if (problem) context.addIssue(problem);
    return amount ?? 0;
  });

const typedAmounts = {
  cost: typedAmount('Type the year’s cost.'),
  grants: typedAmount(),
  loans: typedAmount(),
};

/** The amounts alone, so that their sums can show before a source is chosen. */
export const amountsForm = z.object(typedAmounts).superRefine(checkSums);

export const priceForm = z
  .object({
    source: z.enum(SOURCE_IDS, 'Choose where this price is from.'),
    ...typedAmounts,
  })
  .superRefine(checkSums);

/** What the form starts from, for a record or none. */
export const priceAsTyped = (price) => ({
  source: price?.source ?? null,
  cost: price ? formatMoney(price.cost) : '',
  grants: price?.grants ? formatMoney(price.grants) : '',
  loans: price?.loans ? formatMoney(price.loans) : '',
});
