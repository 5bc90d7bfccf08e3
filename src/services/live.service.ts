import type { PushAlert } from './platform';
import type { SessionService } from './session.service';

const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** `ready` opens every connection; whatever changed before it must be reloaded. */
export type ChangeType = 'ready' | 'prices_changed' | 'alerts_changed' | 'events_changed';
export type LiveMessage = { type: ChangeType } | { type: 'push'; userId: string; alert: PushAlert };

type TokenSource = Pick<SessionService, 'getAccessToken' | 'renewAccessToken'>;

/** The random factor keeps all phones from reconnecting at once after a server restart. */
function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** The signed-in user's WebSocket. It reconnects until `close` is called. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly apiUrl: string,
    private readonly session: TokenSource,
    private readonly onMessage: (message: LiveMessage) => void,
  ) {}

  /** Replaces the current socket, if there is one. */
  open(): void {
    this.close();
    const accessToken = this.session.getAccessToken();
    if (accessToken === null) {
      return;
    }
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = event => {
      this.failureCount = 0;
      this.onMessage(JSON.parse(event.data) as LiveMessage);
    };
    socket.onclose = event => this.handleClose(socket, event.code, accessToken);
    this.socket = socket;
  }

  close(): void {
    const socket = this.socket;
    this.socket = null;
    clearTimeout(this.reconnectTimer);
    socket?.close();
  }

  private async handleClose(socket: WebSocket, code: number | undefined, accessToken: string) {
    if (socket === this.socket && code === UNAUTHORIZED_CLOSE_CODE) {
      // After a failed renewal the next connection is refused too, which renews again.
      await this.session.renewAccessToken(accessToken).catch(() => {});
    }
    if (socket === this.socket) {
      this.reconnectTimer = setTimeout(() => this.open(), getReconnectDelay(this.failureCount));
      this.failureCount += 1;
    }
  }
}
