export interface PushMessage {
  token: string;
  title: string;
  body: string;
  /** The app link that a tap opens. */
  url: string;
}

export type PushTicket =
  | { status: 'accepted'; receiptId: string }
  | { status: 'unregistered' }
  | { status: 'failed'; reason: string };

export type PushReceipt =
  | { status: 'delivered' }
  | { status: 'unregistered' }
  | { status: 'failed'; reason: string };

export interface PushSender {
  /** Returns one ticket for each message, in order. */
  sendMessages(messages: PushMessage[]): Promise<PushTicket[]>;
  /** Omits the receipts that are not ready. */
  getReceipts(receiptIds: string[]): Promise<Record<string, PushReceipt>>;
}
