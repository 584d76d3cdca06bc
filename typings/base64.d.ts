/** Hermes provides both functions, but React Native's typings omit them. */
declare function atob(base64: string): string;
declare function btoa(binary: string): string;
