export interface NetworkState {
  /** A hint from the operating system; the result of a request is authoritative. */
  isConnected: boolean;
  isCellular: boolean;
}

export interface LifecycleState {
  isForeground: boolean;
}
