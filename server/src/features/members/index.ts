export {
  accountsOf,
  announceAccountChange,
  createAccount,
  removeAccount,
  reserveForStoreReview,
  setRole,
  setStatus,
  setUnderReview,
  storeBirthDate,
} from "./accounts";
export {
  identityOf,
  identityOfMember,
  lockIdentity,
  lockIdentityOf,
  refusalFor,
  refuseIdentity,
  requireWelcomeIdentity,
  spendByIdentity,
  welcomeIdentityBack,
  type Who,
} from "./identities";
export { lockMembers } from "./locks";
