// Every name under which a device stores something. Released apps have written
// to them, so none may change without a migration.

export const DATABASES = {
  device: 'device',
  account: (userId) => `account-${userId}`,
};

/** Collections of the device's own database. */
export const ON_DEVICE = {
  account: 'account',
  catalogue: 'catalogue',
  leftCopies: 'leftCopies',
  lockScreen: 'lockScreen',
  nearby: 'nearby',
  preferences: 'preferences',
};

/** Collections of an account's database. `photos` is used only in a browser. */
export const IN_ACCOUNT = {
  kept: 'kept',
  outbox: 'outbox',
  photos: 'photos',
  records: 'records',
  sync: 'sync',
};

/** Choices and counts in an account's `kept` collection. */
export const KEPT = {
  aboutMe: 'aboutMe',
  chosenLink: 'chosenLink',
  chosenStudent: 'chosenStudent',
  comparison: 'comparison',
  filters: 'explore.filters',
  joinedVisit: 'joinedVisit',
  lateEndPutOff: 'lateEndPutOff',
  ledger: 'ledger',
  listSort: 'list.sort',
  comparesWithList: 'profile.comparesWithList',
  pricePromptDismissed: 'explore.pricePromptDismissed',
};

/** Unsaved typing and chosen photos in the same collection. */
export const DRAFTS = {
  aboutMe: 'aboutMe:form',
  composer: (visitId) => `composer:${visitId}`,
  contact: (contactId) => `contact:${contactId}`,
  entry: (entryId) => `entry:${entryId}`,
  newContact: (collegeId) => `newContact:${collegeId}`,
  newQuestion: (collegeId) => `newQuestion:${collegeId}`,
  photos: (batchId) => `photos:${batchId}`,
  plan: (planOrCollegeId) => `plan:${planOrCollegeId}`,
  question: (questionId) => `question:${questionId}`,
  price: (collegeId) => `price:${collegeId}`,
  reflection: (visitId) => `reflection:${visitId}`,
  suggestion: (kind, studentId, collegeId) =>
    `${kind}:${studentId}:${collegeId}`,
};

/** Every draft's key has a colon, and no other kept value's does. */
export const isDraftKey = (key) => key.includes(':');

/** In the keychain, or a browser's local storage. */
export const SECRETS = {
  recoveryCode: 'recoveryCode',
  token: 'token',
  tokensToRevoke: 'tokensToRevoke',
};

/** In a browser tab's own storage, while it is away at Apple or Google. */
export const PROVIDER_ATTEMPT = 'providerSignIn';
