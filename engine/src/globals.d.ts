/** The only host function that the engine uses. Hermes, Node and browsers all provide it. */
declare function setTimeout(callback: () => void, delayMs: number): unknown;
