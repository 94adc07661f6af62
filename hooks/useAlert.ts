import {alertSchema, type Alert} from '@hail/common/schemas/alerts';
import {useAlerts} from './useAlerts';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';

/** `messageId` is the id of any message of the alert. The initial data comes from the cached list. */
export function useAlert(messageId: string): Resource<Alert> {
  const {sendRequest} = useAppData();
  const list = useAlerts();
  const path = `/alerts/${encodeURIComponent(messageId)}`;
  return useResource({
    queryKey: ['alert', messageId],
    queryFn: ({signal}) => sendRequest({method: 'GET', path, schema: alertSchema, signal}),
    initialData: list.data?.alerts.find(alert => alert.id === messageId || alert.messageIds.includes(messageId)),
    initialDataUpdatedAt: list.updatedAt?.getTime(),
    // The list keeps refreshing after the screen has closed, so it is the newer source at the next visit.
    gcTime: 0,
  });
}
