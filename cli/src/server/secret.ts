import * as z from 'zod';

/** Has no default: a known secret would open every stored key. */
export const secretSetting = z
  .string()
  .min(32, 'needs 32 characters or more; try "openssl rand -hex 32"');
