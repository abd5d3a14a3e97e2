import type { Schemas } from '../api/types';

/** An order action that an officer has composed and not yet sent. */
export type OrderCommand =
  | { kind: 'issue'; input: Schemas['OrderIssueInput'] }
  | { kind: 'lower'; input: Schemas['OrderLowerInput'] }
  | { kind: 'lift'; input: Schemas['OrderLiftInput'] };

export const ORDER_LEVELS = [
  3, 4, 5,
] as const satisfies Schemas['OrderLevel'][];

export const EARTHQUAKE_ORDER_LEVEL = 4;

export function listOrderLevels(
  hazard: Schemas['Hazard'] | undefined,
): readonly Schemas['OrderLevel'][] {
  return hazard === 'earthquake' ? [EARTHQUAKE_ORDER_LEVEL] : ORDER_LEVELS;
}

/** Returns what `command` does, telling a lifting from a retraction. */
export function getCommandEffect(
  command: OrderCommand,
): 'issue' | 'lower' | Schemas['OrderLiftReason'] {
  return command.kind === 'lift' ? command.input.reason : command.kind;
}

/** Returns the level of each district that has an order for `hazard`. */
export function getLevelsByDistrict(
  orders: readonly Schemas['EvacuationOrder'][],
  hazard: Schemas['Hazard'] | undefined,
): Map<string, Schemas['OrderLevel']> {
  return new Map(
    orders
      .filter(order => order.hazard === hazard)
      .flatMap(({ districtIds, level }) =>
        districtIds.map(districtId => [districtId, level] as const),
      ),
  );
}
