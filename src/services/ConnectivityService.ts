export interface ConnectivityService {
  /** Resolves true when the state is unknown, so that the request itself decides. */
  isOnline(): Promise<boolean>;
}
