export function LutPanel(): null {
  return null;
}
