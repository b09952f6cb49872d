import { describePrice } from '@/core/prices/typedPrice';

/** `price` is `{source, cost, grants, loans}`, or null to remove it. */
export const setPrice = ({ collegeId, price }, { at }) => ({
  label: price ? 'Price' : 'Removed price',
  text: price ? describePrice(price) : undefined,
  collegeId,
  request: {
    method: price ? 'PUT' : 'DELETE',
    path: `/prices/${collegeId}`,
    body: { ...price, updatedAt: at },
  },
  changes: [
    {
      type: 'price',
      id: collegeId,
      record: price && { collegeId, ...price, updatedAt: at },
    },
  ],
});
