export type QuotationParams = {
  Quotations: undefined;
  /** With `quotationId`, it revises that quotation. */
  QuotationEditor: { enquiryId: string; quotationId?: string };
};
