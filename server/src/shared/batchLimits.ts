/** The most reads in one `POST /batch-reads`. */
export const MAX_BATCH_SIZE = 100;
