export function MyDistrictRow() {
  return null;
}
