export function useStartNote(): () => void {
  return () => {};
}
