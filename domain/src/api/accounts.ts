import { z } from 'zod';
import { LIMITS } from '../limits';
import { emailSchema, idSchema, nameSchema, timestampSchema } from './fields';

export const REMOVED_USER_NAME = 'Removed user';

export const roleSchema = z.enum(['member', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const userInputSchema = z.object({ name: nameSchema, email: emailSchema, role: roleSchema });
export type UserInput = z.infer<typeof userInputSchema>;

export const userUpdateSchema = userInputSchema.partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const userSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  ...userInputSchema.shape,
  active: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** A user as admins see one. `hasPassword` is false until the invitation is accepted. */
export const managedUserSchema = userSchema.extend({ hasPassword: z.boolean() });
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const loginInputSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(LIMITS.maxPasswordLength),
});
export type LoginInput = z.infer<typeof loginInputSchema>;

export const loginResponseSchema = z.object({
  accessToken: z.string(),
  user: userSchema,
  organizationName: z.string(),
});
export type LoginResponse = z.infer<typeof loginResponseSchema>;

export const forgotPasswordInputSchema = z.object({ email: emailSchema });
export type ForgotPasswordInput = z.infer<typeof forgotPasswordInputSchema>;

export const resetPasswordInputSchema = z.object({
  token: z.string().min(1).max(200),
  password: z.string().min(LIMITS.minPasswordLength).max(LIMITS.maxPasswordLength),
});
export type ResetPasswordInput = z.infer<typeof resetPasswordInputSchema>;

export const ACCOUNT_ERRORS = {
  invalid_credentials: { status: 401, message: 'Email or password incorrect.' },
  too_many_attempts: { status: 429, message: 'Too many attempts. Try again in 15 minutes.' },
  invalid_link: { status: 400, message: 'This link has expired or was already used.' },
  email_in_use: { status: 409, message: 'Email already in use' },
  cannot_delete_self: { status: 409, message: 'You cannot delete your own account.' },
  last_admin: { status: 409, message: 'The organization needs at least one admin.' },
} as const;
