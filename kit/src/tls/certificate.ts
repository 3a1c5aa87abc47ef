import {readFileSync, unwatchFile, watchFile} from 'node:fs';
import {
  createSecureContext,
  type SecureContextOptions,
  type Server,
} from 'node:tls';
import {SetupError} from '../config/setup-error';
import type {Logger} from '../log/logger';

export interface CertificateFiles {
  certFile: string;
  keyFile: string;
}

// For TLS 1.2: forward-secret AEAD suites only. All of TLS 1.3's are.
const CIPHERS = ['AES128-GCM-SHA256', 'AES256-GCM-SHA384', 'CHACHA20-POLY1305']
  .flatMap(suite => [`ECDHE-ECDSA-${suite}`, `ECDHE-RSA-${suite}`])
  .join(':');

export function serverTlsOptions(
  files: CertificateFiles,
): SecureContextOptions {
  try {
    const options: SecureContextOptions = {
      cert: readFileSync(files.certFile),
      key: readFileSync(files.keyFile),
      minVersion: 'TLSv1.2',
      ciphers: CIPHERS,
      honorCipherOrder: true,
    };
    // Throws unless the key belongs to the certificate.
    createSecureContext(options);
    return options;
  } catch (error) {
    throw new SetupError(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key: ${(error as Error).message}`,
    );
  }
}

/** Serves a renewed certificate without a restart. Returns how to stop. */
export function reloadOnRenewal(
  server: Server,
  files: CertificateFiles,
  log: Logger,
): () => void {
  const reload = (): void => {
    try {
      server.setSecureContext(serverTlsOptions(files));
      log.info('certificate reloaded');
    } catch (error) {
      // A renewal writes two files; the pair matches again after the second.
      log.warn({err: error}, 'keeping the previous certificate');
    }
  };
  // Polling follows the symbolic links that renewal tools swap.
  const paths = [files.certFile, files.keyFile];
  for (const path of paths) watchFile(path, {interval: 1000}, reload).unref();
  return () => paths.forEach(path => unwatchFile(path, reload));
}
