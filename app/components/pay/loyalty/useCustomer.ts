import { useQuery } from "@tanstack/react-query";
import type { Bill } from "@tillhouse/core/bills/types";
import { currentStampCard, shownBalance } from "@tillhouse/core/loyalty/account";
import type { Customer } from "@tillhouse/core/loyalty/types";
import type { Product } from "@tillhouse/core/menu/types";
import type { StampCard } from "@tillhouse/core/venue/types";
import { readCustomer } from "@/api/customers";
import { queryClient } from "@/api/queryClient";
import { useConnection } from "@/sync/connection";
import { useCopy } from "@/sync/copy";

const accountKey = (id: string | null): unknown[] => ["loyalty account", id];

export const rememberCustomer = (customer: Customer): unknown =>
  queryClient.setQueryData(accountKey(customer.id), customer);

export const refreshCustomer = (id: string): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: accountKey(id) });

/** Their account, read again once each change to the bill has reached the server. */
export function useCustomer(id: string | null, bill: Bill): Customer | undefined {
  const { online, waiting } = useConnection();
  const { data } = useQuery(
    {
      queryKey: [...accountKey(id), bill.id, bill.commandIds.length],
      queryFn: async () => {
        const customer = await readCustomer(id ?? "");
        rememberCustomer(customer);
        return customer;
      },
      enabled: id !== null && online && waiting === 0,
      placeholderData: () => queryClient.getQueryData<Customer>(accountKey(id)),
      refetchOnWindowFocus: false,
    },
    queryClient,
  );
  return data && { ...data, ...shownBalance(data) };
}

export function useStampCard(): { card: StampCard | null; reward: Product | undefined } {
  const card = useCopy((copy) => currentStampCard(Object.values(copy.stampCard)));
  return { card, reward: useCopy((copy) => copy.product[card?.rewardProductId ?? ""]) };
}
