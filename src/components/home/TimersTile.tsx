export function TimersTile() {
  return null;
}
