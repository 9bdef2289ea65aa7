import { LRUCache } from 'lru-cache';
import type { SessionIdentity, SessionVerifier } from '../../http/authentication';
import type { ClientSocket } from './client-socket';
import type { EventBus, Topic } from './event-bus';

/** A phone has one socket, plus those that it has abandoned and that have not timed out yet. */
export const MAX_SOCKETS_PER_SESSION = 4;
const MAX_ENDED_SESSION_COUNT = 10_000;

/** Published by a trigger on `sessions`. The payload is the session id. */
const sessionEndedTopic: Topic<string> = { name: 'sessionEnded' };

/** The authenticated sockets on this instance. It closes them when their session ends. */
export class SessionRegistry {
  private readonly socketsBySessionId = new Map<string, ClientSocket[]>();
  private readonly sessionIdsBySocket = new Map<ClientSocket, string>();
  /** Covers a session that ends while the result of its verification is in transit. */
  private readonly endedSessionIds = new LRUCache<string, true>({ max: MAX_ENDED_SESSION_COUNT });

  constructor(
    private readonly eventBus: EventBus,
    private readonly verifier: SessionVerifier,
  ) {
    eventBus.subscribe(sessionEndedTopic, (sessionId) => {
      this.endedSessionIds.set(sessionId, true);
      for (const socket of this.getSockets(sessionId)) socket.close('unauthorized');
    });
  }

  /** Returns null when `sessionToken` is refused or `socket` has closed. */
  async addSocket(socket: ClientSocket, sessionToken: string): Promise<SessionIdentity | null> {
    await this.eventBus.startListening();
    const session = await this.verifier.verifySession(sessionToken);
    if (!socket.isOpen || session === null || this.endedSessionIds.has(session.sessionId)) {
      return null;
    }
    const sockets = [socket, ...this.getSockets(session.sessionId)];
    this.socketsBySessionId.set(session.sessionId, sockets);
    this.sessionIdsBySocket.set(socket, session.sessionId);
    for (const oldSocket of sockets.slice(MAX_SOCKETS_PER_SESSION)) oldSocket.close('rateLimited');
    return session;
  }

  removeSocket(socket: ClientSocket): void {
    const sessionId = this.sessionIdsBySocket.get(socket);
    if (sessionId === undefined) return;
    this.sessionIdsBySocket.delete(socket);
    const otherSockets = this.getSockets(sessionId).filter((other) => other !== socket);
    if (otherSockets.length === 0) this.socketsBySessionId.delete(sessionId);
    else this.socketsBySessionId.set(sessionId, otherSockets);
  }

  private getSockets(sessionId: string): ClientSocket[] {
    return this.socketsBySessionId.get(sessionId) ?? [];
  }
}
