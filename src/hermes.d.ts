// Globals that Hermes provides and React Native's type declarations omit.

declare class TextDecoder {
  constructor(label?: string, options?: { fatal?: boolean; ignoreBOM?: boolean });
  decode(input: Uint8Array): string;
}

declare class TextEncoder {
  encode(input: string): Uint8Array;
}

declare function atob(base64: string): string;
declare function btoa(binary: string): string;
