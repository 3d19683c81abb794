import type { PushGateway } from '../../mobile/services/push/PushGateway'

const handlers = new Set<Parameters<PushGateway['onReceive']>[0]>()

/**
 * A PushGateway that needs no permission and shows nothing outside the app: its token is stored on the owner, and alerts
 * arrive in the inbox alone. `MIETFLUSS_PUSH_GATEWAY` builds it in.
 */
export const pushGateway: PushGateway = {
  permission: async () => 'granted',
  register: async () => 'local',
  unregister: async () => handlers.clear(),
  show: async (push) => handlers.forEach((handler) => handler(push, false)),
  onReceive: (handler) => {
    handlers.add(handler)
    return () => handlers.delete(handler)
  },
}
