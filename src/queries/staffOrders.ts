import { useMutation, useQuery } from '@tanstack/react-query';

import {
  fetchStaffOrders,
  previewOrderCommand,
  sendOrderCommand,
} from '../api/staffOrders';
import type { OrderCommand } from '../orders/orderCommand';
import { withIdempotencyKey } from '../stores/idempotencyStore';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const REFRESH_INTERVAL_MS = 15_000;

const ordersKey = queryKeys.staff('evacuationOrders', 'active');

export function useStaffOrders() {
  return useQuery({
    queryKey: ordersKey,
    queryFn: fetchStaffOrders,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

/**
 * Renders `command` once per review. Only `refetch` renders it again, so that
 * the text and its revision never change unnoticed while an officer reads them.
 */
export function useOrderPreview(command: OrderCommand) {
  return useQuery({
    queryKey: queryKeys.staff('evacuationOrders', 'preview', command),
    queryFn: () => previewOrderCommand(command),
    // Without a preview there is nothing to protect, so reconnecting tries again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
}

/** Sends `command` for the reviewed revision. A retry takes effect once. */
export function useSendOrderCommand(command: OrderCommand) {
  return useMutation({
    mutationFn: (revision: number) =>
      withIdempotencyKey('evacuationOrder', { command, revision }, key =>
        sendOrderCommand(command, revision, key),
      ),
    // A request without a response may have been applied too.
    onSettled: () => {
      void queryClient.invalidateQueries();
    },
    // Dropped and not only invalidated, or the console would briefly show the old orders.
    onSuccess: () => {
      void queryClient.resetQueries({ queryKey: ordersKey });
    },
  });
}
