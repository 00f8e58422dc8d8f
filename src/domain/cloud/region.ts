/** Where the Cloud Functions run, and so where the phone calls them: Mumbai. */
export const FUNCTIONS_REGION = 'asia-south1';
