/** An example near recent federal rates, on the standard ten-year plan. */
export const LOAN_TERMS = { yearlyRate: 0.065, years: 10 };

export const LOAN_TERMS_IN_WORDS = `${LOAN_TERMS.yearlyRate * 100}% over ${LOAN_TERMS.years} years`;

/** The level payment, in whole dollars, that clears a debt on those terms. */
export function monthlyPayment(debt) {
  const rate = LOAN_TERMS.yearlyRate / 12;
  const months = LOAN_TERMS.years * 12;
  return Math.round((debt * rate) / (1 - (1 + rate) ** -months));
}
