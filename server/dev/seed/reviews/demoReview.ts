export interface DemoReview {
  authorName: string;
  /** From 1 to 12. The trip took place in the last such month. */
  tripMonth: number;
  rating: number;
  text: string;
  replyText?: string;
  isReported?: boolean;
}

export type DemoReviewsByPackageTitle = Record<string, DemoReview[]>;
