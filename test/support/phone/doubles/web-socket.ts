import { noop } from 'es-toolkit';
import { WebSocket } from 'ws';

/** As in React Native and browsers, an error without a listener is only followed by `close`. */
export class StandardWebSocket extends WebSocket {
  constructor(...parameters: ConstructorParameters<typeof WebSocket>) {
    super(...parameters);
    this.on('error', noop);
  }
}
