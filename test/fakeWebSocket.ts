/** Replaces the global WebSocket, so that no test opens a connection. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: string[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) {
      throw new Error('No WebSocket has been opened');
    }
    return socket;
  }

  receive(message: object): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
  }
}
