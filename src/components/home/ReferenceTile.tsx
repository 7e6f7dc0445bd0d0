export function ReferenceTile() {
  return null;
}
