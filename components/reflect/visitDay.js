import { format } from 'date-fns/format';

export const visitDay = ({ startedAt }) => format(startedAt, 'MMM d, yyyy');
