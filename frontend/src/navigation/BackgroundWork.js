import { NotificationBanner } from '../components/notifications/NotificationBanner';
import { useChatSync } from '../hooks/useChatSync';
import { useDeletedBusinessExit } from '../hooks/useDeletedBusinessExit';
import { useAlertPermission, useMarkViewedNotificationsRead } from '../hooks/useNotificationAlerts';
import { usePhotoRecovery } from '../hooks/usePhotoRecovery';
import { usePositionTracking } from '../hooks/usePositionTracking';
import { useProductEventDelivery } from '../hooks/useProductEvents';
import { useProfileSync } from '../hooks/useProfileSync';
import { useUnfinishedPurchases } from '../hooks/usePurchases';
import { AfterStartup } from './AfterStartup';

function AccountSync() {
  useProfileSync();
  useDeletedBusinessExit();
  useAlertPermission();
  useMarkViewedNotificationsRead();
  return null;
}

/** What goes on for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork() {
  usePositionTracking();
  useChatSync();
  useUnfinishedPurchases();
  useProductEventDelivery();
  usePhotoRecovery();
  return (
    <>
      <NotificationBanner />
      <AfterStartup>
        <AccountSync />
      </AfterStartup>
    </>
  );
}
