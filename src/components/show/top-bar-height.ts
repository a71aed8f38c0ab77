export function getTopBarHeight(isPhone: boolean): number {
  return isPhone ? 52 : 60;
}
