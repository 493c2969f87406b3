import { z } from 'zod';
import {
  createClearableSchema,
  createNormalizedTextSchema,
  createTextSchema,
  emailSchema,
  mobilePhoneSchema,
  personNameSchema,
} from '../../http/inputSchemas.ts';
import { expectedValuesSchema } from '../../http/editConflicts.ts';
import { LOCALES } from '../../shared/locales.ts';

export const ERASURE_DELAY_DAYS = 14;

const themeSchema = z
  .enum(['system', 'light', 'dark'])
  .meta({ id: 'ThemePreference' });

export const userSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string(),
    role: z.enum(['traveller', 'staff']),
    isManager: z.boolean().meta({ description: 'True only for staff.' }),
    referralCode: z.string(),
    referredBy: z.string().nullable(),
    theme: themeSchema,
    locale: z.enum(LOCALES),
    notificationsEnabled: z.boolean(),
    walletPaise: z.int(),
    streakCount: z.int(),
    lastCheckinDate: z.iso.date().nullable(),
    deletedRequestedAt: z.date().nullable(),
  })
  .meta({ id: 'User' });

export type User = z.output<typeof userSchema>;

export type RoleAssignment = Pick<User, 'role' | 'isManager'>;

export const signInRequestSchema = z
  .object({
    idToken: createTextSchema(8192).min(1),
    referralCode: createNormalizedTextSchema(40).toUpperCase().optional(),
    nonce: createTextSchema(200).optional(),
    name: createTextSchema(80).optional().meta({
      description: 'Apple gives the name to the app, not in the token.',
    }),
    authorizationCode: createTextSchema(1024).optional().meta({
      description: "Apple's code, for revocation at account deletion.",
    }),
  })
  .meta({ id: 'SignInRequest' });

export type SignInRequest = z.output<typeof signInRequestSchema>;

export const signInResultSchema = z
  .object({
    token: z.string(),
    user: userSchema,
    referralOutcome: z.enum(['none', 'applied', 'existing_user']),
  })
  .meta({ id: 'SignInResult' });

export type SignInResult = z.output<typeof signInResultSchema>;

export const googleCodeRequestSchema = z
  .object({
    authorizationCode: createTextSchema(2048).min(1),
    codeVerifier: createTextSchema(128).min(43).meta({
      description: 'The PKCE verifier of the request that gave the code.',
    }),
  })
  .meta({ id: 'GoogleCodeRequest' });

export type GoogleCodeRequest = z.output<typeof googleCodeRequestSchema>;

export const googleTokenSchema = z
  .object({ idToken: z.string() })
  .meta({ id: 'GoogleToken' });

/** What staff see of an account. */
export const contactSchema = userSchema
  .pick({ id: true, name: true, email: true, phone: true })
  .meta({ id: 'Contact' });

export type Contact = z.output<typeof contactSchema>;

export const staffMemberSchema = contactSchema
  .extend({ isManager: z.boolean() })
  .meta({ id: 'StaffMember' });

export type StaffMember = z.output<typeof staffMemberSchema>;

export const staffGrantSchema = z
  .object({
    email: emailSchema,
    isManager: z.boolean().optional().meta({
      description:
        'By default, a new member is no manager and an existing one keeps their permission.',
    }),
  })
  .meta({ id: 'StaffGrant' });

export type StaffGrant = z.output<typeof staffGrantSchema>;

export const staffMemberChangesSchema = z
  .object({ isManager: z.boolean() })
  .meta({ id: 'StaffMemberChanges' });

export const userChangesSchema = z
  .object({
    name: personNameSchema,
    phone: createClearableSchema(mobilePhoneSchema),
    theme: themeSchema,
    locale: z.enum(LOCALES),
    notificationsEnabled: z.boolean(),
  })
  .partial()
  .extend({ expected: expectedValuesSchema })
  .meta({ id: 'UserChanges' });

export type UserChanges = z.output<typeof userChangesSchema>;
