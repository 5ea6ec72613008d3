import { io } from 'socket.io-client';
import { getBackoffDelayMs } from '../Core/backoff';

/** Opens the real-time connection. onSignal is called whenever the server may have records that the cache lacks. */
export const openSocket = (api, onSignal) => {
  let handshakeToken;
  let refusalCount = 0;
  let reconnectTimer;
  let isEnabled = false;

  const socket = io(api.getCredentials().serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 10_000,
    auth: sendAuth => {
      handshakeToken = api.getCredentials()?.accessToken;
      sendAuth({ token: handshakeToken });
    },
  });

  // socket.io-client reconnects after a transport failure, but not after the server refuses or closes the socket.
  const recoverFromRefusal = async () => {
    if (socket.active || !isEnabled) {
      return;
    }
    // A failed refresh needs no handling here: the next handshake is refused and repeats it.
    await Promise.allSettled([api.refreshTokens(handshakeToken)]);
    clearTimeout(reconnectTimer);
    if (isEnabled) {
      reconnectTimer = setTimeout(
        () => socket.connect(),
        getBackoffDelayMs(refusalCount++),
      );
    }
  };

  socket.on('connect_error', recoverFromRefusal);
  socket.on('disconnect', recoverFromRefusal);
  socket.on('record:changed', onSignal);
  socket.on('ready', () => {
    refusalCount = 0;
    onSignal();
  });

  return {
    /** Connects at once, without the remaining back-off, or disconnects. */
    setIsEnabled: value => {
      isEnabled = false;
      clearTimeout(reconnectTimer);
      socket.disconnect();
      isEnabled = value;
      if (isEnabled) {
        socket.connect();
      }
    },
  };
};
