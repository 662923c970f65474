// One lazy chunk for the back office, bookings and set-up. Metro would move whatever two such
// chunks shared into the first load.
export { BookingsScreen } from "@/screens/BookingsScreen";
export { ManageScreen } from "@/screens/ManageScreen";
export { SetupScreen } from "@/screens/SetupScreen";
