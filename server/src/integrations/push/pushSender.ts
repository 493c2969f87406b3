export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export type PushFailure =
  { status: 'unregistered' } | { status: 'failed'; reason: string };

export type PushTicket =
  { status: 'accepted'; receiptId: string } | PushFailure;

export type PushReceipt = { status: 'delivered' } | PushFailure;

export interface PushSender {
  /** Returns one ticket for each message, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Omits the receipts that are not ready. */
  getReceipts(receiptIds: string[]): Promise<Record<string, PushReceipt>>;
}
