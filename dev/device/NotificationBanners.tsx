import { createPortal } from 'react-dom';

import { dismissBanner, openBanner, useBanners } from '../services/push';

/** Draws the system's heads-up notifications above the app. */
export function NotificationBanners() {
  const notifications = useBanners(state => state.notifications);
  if (notifications.length === 0) {
    return null;
  }
  return createPortal(
    <section className="banners" aria-label="System notifications">
      {notifications.map(notification => (
        <div className="banner" key={notification.id}>
          <button
            className="banner-content"
            onClick={() => openBanner(notification)}
          >
            <strong>{notification.title}</strong>
            <span>{notification.body}</span>
          </button>
          <button
            className="banner-dismiss"
            aria-label="Dismiss notification"
            onClick={() => dismissBanner(notification.id)}
          >
            ×
          </button>
        </div>
      ))}
    </section>,
    document.body,
  );
}
