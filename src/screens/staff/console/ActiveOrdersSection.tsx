/** The active evacuation orders, with their actions. */
export function ActiveOrdersSection() {
  return null;
}
