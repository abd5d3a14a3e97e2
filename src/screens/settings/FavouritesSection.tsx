export function FavouritesSection() {
  return null;
}
