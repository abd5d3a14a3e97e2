import type { Shelter } from '../../../api/shelters';
import { findDistrict } from '../../../town/townConfig';

/** Whether `searchText` occurs in a name, the reading or the district of `shelter`. */
export function isSearchMatch(shelter: Shelter, searchText: string): boolean {
  const district = findDistrict(shelter.districtId);
  const texts = [
    shelter.nameJa,
    shelter.nameKana,
    ...Object.values(shelter.names),
    district?.nameJa,
    district?.nameLatin,
  ];
  return foldText(texts.join('\n')).includes(foldText(searchText));
}

function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}
