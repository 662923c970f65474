import { inProcessPush, type PushService } from "./pushService";

export const push: PushService = inProcessPush();
