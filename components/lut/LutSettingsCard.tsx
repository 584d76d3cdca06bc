export function LutSettingsCard(): null {
  return null;
}
