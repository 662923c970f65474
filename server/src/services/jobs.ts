import type { Job } from "./context";

/** Every kind of job that the server runs. */
export const JOBS: Job<unknown>[] = [];
