export function RecordsTile() {
  return null;
}
