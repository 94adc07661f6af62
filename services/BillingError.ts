/** The app store could not be reached, or could not complete a request. */
export class BillingError extends Error {}
