/** The HTTPS URL that release builds post diagnostics to. While it is null, they collect nothing. */
export const TELEMETRY_ENDPOINT: string | null = null;
