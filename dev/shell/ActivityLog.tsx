import { useDeviceActivity } from '../device/stores';

const NOTHING = '–';

/** Shows the latest hand-offs that a phone would pass to another app. */
export function ActivityLog() {
  const activity = useDeviceActivity();
  const openedUrl = activity.openedUrls.at(-1);
  return (
    <dl>
      <dt>Opened link</dt>
      <dd>
        {openedUrl ? (
          <a href={openedUrl} target="_blank" rel="noreferrer">
            {openedUrl}
          </a>
        ) : (
          NOTHING
        )}
      </dd>
      <dt>Shared text</dt>
      <dd>{activity.sharedTexts.at(-1) ?? NOTHING}</dd>
      <dt>Clipboard</dt>
      <dd>{activity.clipboardText ?? NOTHING}</dd>
      <dt>Times system settings were opened</dt>
      <dd>{activity.systemSettingsOpenCount}</dd>
    </dl>
  );
}
