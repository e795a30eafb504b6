/**
 * Whether `purchaserId`, the account id in a store's purchase, is in BILLING_TEST_ACCOUNTS. It is
 * listed by that id, or by the email of the calling `account` if that is the purchaser.
 */
export const isTestAccount = (testAccounts, purchaserId, account) =>
  testAccounts.includes(purchaserId) ||
  (testAccounts.includes(account?.email) && account.id === purchaserId);
