import { act } from '@testing-library/react-native';

import type {
  ViewerCommand,
  ViewerEvent,
} from '../src/components/hazardMaps/viewerMessages';
import type { MapCommand, MapEvent } from '../src/components/maps/mapMessages';
import type { FakeServices } from './fakes';

type Command = MapCommand | ViewerCommand;

/** Returns the commands of `type` that the app has posted to a page, oldest first. */
export function getPageCommands<Type extends Command['type']>(
  { webView }: FakeServices,
  type: Type,
): Extract<Command, { type: Type }>[] {
  return webView.postedMessages
    .map(message => JSON.parse(message) as Command)
    .filter(
      (command): command is Extract<Command, { type: Type }> =>
        command.type === type,
    );
}

export function emitPageEvent(
  { webView }: FakeServices,
  event: MapEvent | ViewerEvent,
): void {
  act(() => webView.emitMessage(JSON.stringify(event)));
}
