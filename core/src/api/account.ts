import * as z from 'zod';
import {
  codeField,
  cpfField,
  emailField,
  ibgeCode,
  instant,
  nameField,
  newPasswordField,
  passwordField,
  phoneField,
  typedText,
} from '../contract/fields';
import {route} from '../contract/route';

const token = z.object({token: z.string()});
const platform = z.enum(['ios', 'android', 'web']);

export const user = z.object({
  id: z.uuid(),
  cpf: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string(),
  createdAt: instant,
});

export const device = z.object({name: z.string(), platform, boundAt: instant});

export const prefs = z.object({
  alertLeadDays: z.literal([1, 3, 7]),
  notifyDebts: z.boolean(),
  notifyMessages: z.boolean(),
  notifySignatures: z.boolean(),
});

export type User = z.infer<typeof user>;
export type Device = z.infer<typeof device>;
export type Prefs = z.infer<typeof prefs>;

const registration = z.object({
  cpf: cpfField,
  name: nameField,
  email: emailField,
  password: newPasswordField,
  phone: phoneField,
});

export const register = route({
  method: 'POST',
  path: '/auth/register',
  summary: 'Start an account; it holds the CPF once a device is bound',
  access: 'public',
  body: registration,
  response: token,
});

export const recoverAccount = route({
  method: 'POST',
  path: '/auth/recover',
  summary: "Erase a CPF's account with a city's recovery code and start afresh",
  access: 'public',
  body: registration.extend({municipalityId: ibgeCode, code: codeField}),
  response: token,
});

export const logIn = route({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in',
  access: 'public',
  body: z.object({cpf: cpfField, password: passwordField}),
  response: token.extend({deviceBound: z.boolean()}),
});

export const logOut = route({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End this session',
  access: 'session',
});

export const sendResetCode = route({
  method: 'POST',
  path: '/auth/reset/code',
  summary: 'Mail a reset code; the answer is the same with no account',
  access: 'public',
  body: z.object({cpf: cpfField}),
});

export const resetPassword = route({
  method: 'POST',
  path: '/auth/reset',
  summary: 'Set a new password with a reset code, ending every session',
  access: 'public',
  body: z.object({cpf: cpfField, code: codeField, password: newPasswordField}),
});

export const getBinding = route({
  method: 'GET',
  path: '/device',
  summary: 'Where the code goes, and which device binding would replace',
  access: 'session',
  response: z.object({emailHint: z.string(), replaces: device.nullable()}),
});

export const sendDeviceCode = route({
  method: 'POST',
  path: '/device/code',
  summary: "Mail a 6-digit code to the account's address",
  access: 'session',
});

export const bindDevice = route({
  method: 'POST',
  path: '/device/bind',
  summary: 'Bind this device and unbind the previous one',
  access: 'session',
  body: z.object({
    code: codeField,
    platform,
    pushToken: typedText(4096).nullish(),
    name: typedText(100).optional(),
  }),
  response: token,
});

export const setPushToken = route({
  method: 'PUT',
  path: '/device/push-token',
  summary: "Set or clear the bound device's push token",
  access: 'device',
  body: z.object({pushToken: typedText(4096).nullable()}),
});

export const savePrefs = route({
  method: 'PUT',
  path: '/prefs',
  summary: 'Change notification preferences',
  access: 'device',
  body: prefs.partial(),
  response: prefs,
});

export const changePassword = route({
  method: 'POST',
  path: '/me/password',
  summary: 'Change the password, ending every other session',
  access: 'device',
  body: z.object({currentPassword: passwordField, password: newPasswordField}),
});

export const sendEmailChangeCode = route({
  method: 'POST',
  path: '/me/email/code',
  summary: 'Mail a code to a new address',
  access: 'device',
  body: z.object({email: emailField, password: passwordField}),
});

export const changeEmail = route({
  method: 'POST',
  path: '/me/email',
  summary: 'Confirm the new address',
  access: 'device',
  body: z.object({code: codeField}),
  response: user,
});

export const exportData = route({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything held about the citizen, as JSON',
  access: 'device',
  response: 'file',
});

export const requestDeletion = route({
  method: 'POST',
  path: '/me/deletion',
  summary: 'End every session and erase the account',
  access: 'device',
  body: z.object({password: passwordField}),
  response: z.object({protocol: z.string(), deletionRequestedAt: instant}),
});
