// React Native's WebSocket takes headers, which the DOM's type leaves out.
type PhoneWebSocket = new (url: string, protocols: string[], options: { headers: object }) => WebSocket;

export function dial(url: string, token: string): WebSocket {
  return new (WebSocket as PhoneWebSocket)(url, [], { headers: { Authorization: `Bearer ${token}` } });
}
