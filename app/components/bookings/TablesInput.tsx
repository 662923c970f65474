import { takesTables } from "@tillhouse/core/bookings/status";
import { freeTables, seatsAt, type Span } from "@tillhouse/core/bookings/tables";
import { countOf } from "@tillhouse/core/countOf";
import { businessDate } from "@tillhouse/core/time/venueTime";
import type { ReactElement } from "react";
import { toggled } from "@tillhouse/core/collections";
import { tableName, tablesInOrder } from "@tillhouse/core/venue/tables";
import { Chip } from "@/components/common/Chip";
import { Column, Row } from "@/components/common/Flex";
import { Notice } from "@/components/common/Notice";
import type { CustomInput } from "@/components/form/fields";
import { useCopy, useVenue } from "@/sync/copy";
import { useDayBookings } from "./useBookings";

interface TablesInputProps extends CustomInput<string[]> {
  span: Span;
  partySize: number;
  bookingId: string | undefined;
}

export function TablesInput({
  value,
  onChange,
  span,
  partySize,
  bookingId,
}: TablesInputProps): ReactElement {
  const tables = tablesInOrder(useCopy((copy) => copy.table));
  const { data = [] } = useDayBookings(businessDate(span.start, useVenue()));
  const others = data.filter((other) => other.id !== bookingId && takesTables(other));
  const free = new Set(freeTables(tables, others, span));
  const seats = seatsAt(tables.filter(({ id }) => value.includes(id)));
  return (
    <Column>
      <Row wrap gap={6} role="group" aria-label="Tables">
        {tables.map((table) => {
          const detail = free.has(table) ? countOf(table.seats, "seat") : "booked";
          return (
            <Chip
              key={table.id}
              label={`${table.label} (${detail})`}
              aria-label={`${tableName(table.label)}, ${detail}`}
              icon={free.has(table) ? undefined : "ban-outline"}
              selected={value.includes(table.id)}
              onPress={() => onChange(toggled(value, table.id))}
            />
          );
        })}
      </Row>
      {value.length > 0 && seats < partySize && (
        <Notice
          tone="warning"
          message={`That is ${countOf(seats, "seat")} for a party of ${partySize}.`}
        />
      )}
    </Column>
  );
}
