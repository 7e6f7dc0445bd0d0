export function TrainingTile() {
  return null;
}
