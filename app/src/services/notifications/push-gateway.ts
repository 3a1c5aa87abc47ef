import type {Notification} from '@guiche/core/api/sync';

/** Resolves once the notification is dealt with; it is acknowledged then. */
export type NotificationHandler = (
  notification: Notification,
) => Promise<void> | void;

/** How notifications reach this phone. A push vendor would replace just this. */
export interface PushGateway {
  /** Starts delivery. The token is null where the system has no push service. */
  register(token: string | null): Promise<void>;
  unregister(): Promise<void>;
  /** Gives the way to stop. A notification may be delivered more than once. */
  onNotification(handler: NotificationHandler): () => void;
}
