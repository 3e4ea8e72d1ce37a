import type { SocketEvents } from '@cotiza/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from './serverUrl';

export type AppSocket = Socket<SocketEvents, Record<string, never>>;

/** WebSocket alone, so that servers behind a balancer need no sticky sessions. */
export function openSocket(token: string) {
  const socket: AppSocket = io(SERVER_URL, {
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: 30_000,
  });
  // When the app or the signal comes back, what is left of the backoff is not worth waiting for.
  const reconnectNow = (isBack: boolean) => {
    if (isBack && socket.active && !socket.connected)
      socket.disconnect().connect();
  };
  const unsubscribes = [
    focusManager.subscribe(reconnectNow),
    onlineManager.subscribe(reconnectNow),
  ];
  function close() {
    unsubscribes.forEach(unsubscribe => unsubscribe());
    socket.removeAllListeners().disconnect();
  }
  return { socket, close };
}
