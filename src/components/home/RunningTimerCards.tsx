export function RunningTimerCards() {
  return null;
}
