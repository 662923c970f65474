import { startStandIn } from "../standIn/standIn";

const { API_PORT, SETUP_CODE } = process.env;
await startStandIn({ port: Number(API_PORT), setupCode: SETUP_CODE });
