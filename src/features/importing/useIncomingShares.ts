export function useIncomingShares(): void {}
