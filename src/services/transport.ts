import { type AxiosAdapter, getAdapter } from "axios";

export type SocketOptions = {
  url: string;
  /** Sent as soon as the socket opens. */
  firstMessage: string;
  onMessage: (message: string) => void;
  onClose: (code: number) => void;
};

/** Carries HTTP requests and WebSocket messages to the server. */
export interface Transport {
  sendRequest: AxiosAdapter;
  /** Returns a function that closes the socket without calling `onClose`. */
  openSocket(options: SocketOptions): () => void;
}

export function createTransport(adapterName: "xhr" | "http"): Transport {
  return {
    sendRequest: getAdapter(adapterName),
    openSocket({ url, firstMessage, onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onopen = () => socket.send(firstMessage);
      socket.onmessage = (event) => onMessage(String(event.data));
      socket.onclose = (event) => onClose(event.code);
      return () => {
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
