import { EventEmitter } from 'node:events';

/** Stands in for a Socket.IO client. `receive` plays the server's part. */
export function createMemorySocket() {
  const events = new EventEmitter();
  const socket = {
    connected: false,
    active: true,
    receive: (name, payload) => events.emit(name, payload),
    on(name, listener) {
      events.on(name, listener);
      return socket;
    },
    off(name, listener) {
      if (name) events.off(name, listener);
      else events.removeAllListeners();
      return socket;
    },
    connect() {
      socket.connected = true;
      events.emit('connect');
      return socket;
    },
    disconnect() {
      socket.connected = false;
      events.emit('disconnect');
      return socket;
    },
  };
  return socket;
}
