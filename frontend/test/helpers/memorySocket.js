import { EventEmitter } from 'node:events';

/**
 * Stands in for a Socket.IO client, with the test as the server. `receive` delivers an event.
 * `emitted(name)` lists what the app sent, each as `{payload, acknowledge}`. `cut` and `restoreConnection` take
 * the network away and bring it back.
 */
export function createMemorySocket({ isCut = false } = {}) {
  const events = new EventEmitter();
  const sent = [];

  const socket = {
    connected: false,
    active: true,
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
      socket.connected = !isCut;
      events.emit(isCut ? 'connect_error' : 'connect');
      return socket;
    },
    disconnect() {
      socket.connected = false;
      events.emit('disconnect');
      for (const { fail } of sent) fail(new Error('socket has been disconnected'));
      return socket;
    },
    timeout: (ms) => ({
      emitWithAck: (name, payload) =>
        new Promise((acknowledge, fail) => {
          sent.push({ name, payload, acknowledge, fail });
          setTimeout(() => fail(new Error('operation has timed out')), ms);
        }),
    }),

    receive: (name, payload) => events.emit(name, payload),
    emitted: (name) => sent.filter((event) => event.name === name),
    cut() {
      isCut = true;
      socket.disconnect();
    },
    restoreConnection() {
      isCut = false;
      socket.connect();
    },
  };
  return socket;
}
