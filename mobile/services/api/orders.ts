import type { LoadedVersion, Page, ReasonBody } from '@rqa/domain/schemas/common';
import type {
  AdvanceBody,
  AssignBody,
  DatesBody,
  DispatchBody,
  EligibleUnit,
  InstructionBody,
  OrderDetail,
  OrderSummary,
} from '@rqa/domain/schemas/orders';

import { apiGet, apiPath, apiPost } from './client';
import { apiAllPages, apiPage, type ListParams, type PageRequest } from './paging';

/** The last part of each action's path, and what is sent to it. */
export interface OrderBodies {
  assign: AssignBody;
  dates: DatesBody;
  instructions: InstructionBody;
  advance: AdvanceBody;
  rework: ReasonBody;
  dispatch: DispatchBody;
  shipment: DispatchBody;
  complete: LoadedVersion;
  cancel: ReasonBody;
}

export function fetchOrderPage(params: ListParams, page: PageRequest): Promise<Page<OrderSummary>> {
  return apiPage('/orders', page, params);
}

export function fetchOrder(id: string): Promise<OrderDetail> {
  return apiGet(apiPath`/orders/${id}`);
}

export function fetchEligibleUnits(id: string, signal?: AbortSignal): Promise<EligibleUnit[]> {
  return apiAllPages(apiPath`/orders/${id}/eligible-units`, signal);
}

export function postOrderAction<Name extends keyof OrderBodies>(
  id: string,
  name: Name,
  body: OrderBodies[Name],
  key: string,
): Promise<OrderDetail> {
  return apiPost(apiPath`/orders/${id}/${name}`, body, key);
}
