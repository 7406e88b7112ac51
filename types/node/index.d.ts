// `tsconfig.app.json` resolves a dependency's `/// <reference types="node" />` to this empty module.
// Otherwise one such reference, as in isutf8, would declare Node's globals for all of `src`.
export {};
