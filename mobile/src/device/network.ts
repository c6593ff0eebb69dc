import type { Unsubscribe } from './system';

export interface NetworkState {
  type: 'wifi' | 'ethernet' | 'cellular' | 'vpn' | 'unknown' | 'none';
  /** True on cellular and on a hotspot that the system marks as metered. */
  isMetered: boolean;
  /** False only when the server is known to be unreachable, as behind a captive portal. */
  isInternetReachable: boolean;
}

export interface NetworkMonitor {
  /** False in browsers, which report only `unknown` or `none`; "Wi-Fi only" is not offered there. */
  canDetectWifi: boolean;
  fetchState: () => Promise<NetworkState>;
  subscribe: (listener: (state: NetworkState) => void) => Unsubscribe;
}

export interface SocketListeners {
  onOpen: () => void;
  onText: (text: string) => void;
  /** Called once when the connection fails or ends, but not after `Socket.close`. */
  onClose: (code: number) => void;
}

export interface Socket {
  sendText: (text: string) => void;
  close: () => void;
}

/** Opens a WebSocket whose handshake carries the session token. */
export type SocketFactory = (url: string, token: string, listeners: SocketListeners) => Socket;
