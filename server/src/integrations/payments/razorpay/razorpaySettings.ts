import { compact } from 'es-toolkit';
import { z } from 'zod';
import { parseEnvironment } from '../../../config.ts';

const API_URL = 'https://api.razorpay.com/v1';
// A webhook calls the API, and Razorpay waits 5 seconds for its response.
const REQUEST_TIMEOUT_MS = 4_000;
const RETRY_BASE_DELAY_MS = 250;

export interface RazorpaySettings {
  apiUrl: string;
  keyId: string;
  keySecret: string;
  /** After a rotation, Razorpay signs redeliveries with the previous secret. */
  webhookSecrets: string[];
  requestTimeoutMs: number;
  retryBaseDelayMs: number;
}

const settingsSchema = z
  .object({
    RAZORPAY_KEY_ID: z.string(),
    RAZORPAY_KEY_SECRET: z.string(),
    RAZORPAY_WEBHOOK_SECRET: z.string(),
    RAZORPAY_PREVIOUS_WEBHOOK_SECRET: z.string().optional(),
  })
  .transform((variables): RazorpaySettings => ({
    apiUrl: API_URL,
    keyId: variables.RAZORPAY_KEY_ID,
    keySecret: variables.RAZORPAY_KEY_SECRET,
    webhookSecrets: compact([
      variables.RAZORPAY_WEBHOOK_SECRET,
      variables.RAZORPAY_PREVIOUS_WEBHOOK_SECRET,
    ]),
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    retryBaseDelayMs: RETRY_BASE_DELAY_MS,
  }));

export function parseRazorpaySettings(
  environment: NodeJS.ProcessEnv,
): RazorpaySettings {
  return parseEnvironment(settingsSchema, environment);
}
