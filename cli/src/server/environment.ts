import {readFileSync} from 'node:fs';
import {SetupError} from '@guiche/kit/config/setup-error';
import type {ListenSettings} from '@guiche/kit/http/server';
import * as z from 'zod';

// Settings that the server's and the platform's commands both read.

export const portSetting = z.coerce.number().int().min(0).max(65535);

export const commonEnvironment = z.object({
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  /** A private CA in PEM, trusted on every outgoing hop. */
  CA_FILE: z
    .string()
    .transform((path, context) => {
      try {
        return readFileSync(path, 'utf8');
      } catch {
        context.addIssue(`cannot read ${path}`);
        return z.NEVER;
      }
    })
    .optional(),
});

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'give addresses or ranges, separated by commas',
);

export const listenEnvironment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting.optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.trim().split(/[\s,]+/))
    .pipe(z.array(proxyAddress))
    .optional(),
});

export function listenSettingsOf(
  environment: z.output<typeof listenEnvironment>,
  defaultPort: number,
): ListenSettings {
  const {TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile} = environment;
  if (!certFile !== !keyFile) {
    throw new SetupError('Set both TLS_CERT_FILE and TLS_KEY_FILE.');
  }
  return {
    host: environment.HOST,
    port: environment.PORT ?? defaultPort,
    certificate: certFile && keyFile ? {certFile, keyFile} : undefined,
    trustedProxies: environment.TRUSTED_PROXIES,
  };
}
