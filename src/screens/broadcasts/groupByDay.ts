import type { Broadcast } from '../../api/broadcasts';
import { getDayIndex } from '../../utils/time';

export interface DaySection {
  key: string;
  /** The time of the day's newest broadcast. */
  airedAt: string;
  data: Broadcast[];
}

/** Splits sorted `broadcasts` into one section per Asia/Tokyo calendar day. */
export function groupByDay(broadcasts: Broadcast[]): DaySection[] {
  const sections: DaySection[] = [];
  for (const broadcast of broadcasts) {
    const key = String(getDayIndex(broadcast.airedAt));
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) {
      lastSection.data.push(broadcast);
    } else {
      sections.push({ key, airedAt: broadcast.airedAt, data: [broadcast] });
    }
  }
  return sections;
}
