// PLACEHOLDER
import type {Store} from '@hail/common/schemas/billing';

export type StoreClients = Partial<Record<Store, unknown>>;
