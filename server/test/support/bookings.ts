import { HOUR_MS } from "@tillhouse/core/time/durations";
import type { TestServer } from "./server";

/** A venue with a two-seat table "2" and a four-seat table "4", and its next evening. */
export async function bookableVenue(server: TestServer, settings = {}) {
  const venue = await server.signUp({ timezone: "UTC", ...settings });
  const two = await venue.post("/tables", { label: "2", seats: 2 });
  const four = await venue.post("/tables", { label: "4", seats: 4 });
  const date = new Date(server.now + 24 * HOUR_MS).toISOString().slice(0, 10);
  const at = (time: string) => `${date}T${time}:00.000Z`;
  const body = (time: string, rest = {}) => ({
    name: "Priya",
    partySize: 4,
    start: at(time),
    durationMin: 120,
    tableIds: [four.id],
    type: "table",
    channel: "phone",
    ...rest,
  });
  return {
    venue,
    two,
    four,
    date,
    at,
    body,
    book: (time: string, rest = {}) => venue.post("/bookings", body(time, rest)),
    read: ({ id }) => venue.get(`/bookings/${id}`),
    mark: ({ id }, status: string) => venue.patch(`/bookings/${id}`, { status }),
    until: (time: string) => server.advance(Date.parse(at(time)) - server.now),
  };
}
