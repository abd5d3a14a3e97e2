export function SituationSection() {
  return null;
}
