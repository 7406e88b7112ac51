/// <reference lib="es2022.error" />

// Globals that exist on the phone, but that React Native's types do not declare.

declare const performance: { now(): number };

declare function requestIdleCallback(callback: () => void, options?: { timeout: number }): unknown;

/** Installed by react-native-get-random-values. */
declare const crypto: { getRandomValues<Bytes extends Uint8Array>(bytes: Bytes): Bytes };
