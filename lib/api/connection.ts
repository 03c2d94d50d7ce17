interface Connection {
  apiUrl: string;
  token: string | null;
  /** Called when the server answers 401 to the current `token`. */
  onUnauthorized: () => void;
}

let connection: Connection = { apiUrl: '', token: null, onUnauthorized: () => undefined };

export function getConnection(): Connection {
  return connection;
}

export function updateConnection(changes: Partial<Connection>): void {
  connection = { ...connection, ...changes };
}

export function getAuthorizationHeaders(): Record<string, string> {
  return connection.token ? { Authorization: `Bearer ${connection.token}` } : {};
}

/** Returns the source from which expo-image or expo-audio loads the API's `path`. */
export function getAuthorizedSource(path: string): {
  uri: string;
  headers: Record<string, string>;
} {
  return { uri: connection.apiUrl + path, headers: getAuthorizationHeaders() };
}
